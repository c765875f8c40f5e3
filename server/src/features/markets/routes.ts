import { api } from '@market/contract';
import { wholeList } from '../../platform/db/cursor';
import { route } from '../../platform/http/route';
import { createSpot, deleteSpot, spotsOf, updateSpot } from './spots';

export const routes = [
  route(api.listSpots, async (work, { user }) => wholeList(await spotsOf(work, user.marketId))),
  route(api.createSpot, (work, { user, body }) => createSpot(work, user.marketId, body)),
  route(api.updateSpot, (work, { user, params, body }) => updateSpot(work, user.marketId, params.id, body)),
  route(api.deleteSpot, (work, { user, params }) => deleteSpot(work, user.marketId, params.id)),
];
