import { api } from '@market/contract';
import { wholeList } from '../../platform/db/cursor';
import { found } from '../../platform/http/refusals';
import { route } from '../../platform/http/route';
import type { Trader, Work } from '../../platform/work';
import { createBasket, deleteBasket, updateBasket } from './editing';
import { basketsOf } from './present';

const shown = async (work: Work, user: Trader, saved: { id: string }) =>
  found(
    (await basketsOf(work, user, user.marketId)).find(({ id }) => id === saved.id),
    'Basket',
  );

export const routes = [
  route(api.listMarketBaskets, async (work, { user, params }) =>
    wholeList(await basketsOf(work, user, params.id)),
  ),
  route(api.createBasket, async (work, { user, body }) =>
    shown(work, user, await createBasket(work, user.marketId, body)),
  ),
  route(api.updateBasket, async (work, { user, params, body }) =>
    shown(work, user, await updateBasket(work, user.marketId, params.id, body)),
  ),
  route(api.deleteBasket, (work, { user, params }) => deleteBasket(work, user.marketId, params.id)),
];
