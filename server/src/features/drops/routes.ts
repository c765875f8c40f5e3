import { api } from '@market/contract';
import { wholeList } from '../../platform/db/cursor';
import { route } from '../../platform/http/route';
import { dropById, dropsOf, ownDrops } from './present';
import { cancelDrop, createDrop, repeatDrop, updateDrop } from './scheduling';

export const routes = [
  route(api.getDrop, (work, { user, params }) => dropById(work, user, params.id)),
  route(api.listMarketDrops, async (work, { user, params }) =>
    wholeList(await dropsOf(work, user, params.id)),
  ),
  route(api.listOwnDrops, async (work, { user }) => wholeList(await ownDrops(work, user))),
  route(api.createDrop, async (work, { user, body }) =>
    dropById(work, user, (await createDrop(work, user.marketId, body)).id),
  ),
  route(api.updateDrop, async (work, { user, params, body }) =>
    dropById(work, user, (await updateDrop(work, user.marketId, params.id, body)).id),
  ),
  route(api.cancelDrop, async (work, { user, params }) =>
    dropById(work, user, (await cancelDrop(work, user.marketId, params.id)).id),
  ),
  route(api.repeatDrop, async (work, { user, params }) =>
    dropById(work, user, (await repeatDrop(work, user.marketId, params.id)).id),
  ),
];
