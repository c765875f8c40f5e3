import { api } from '@market/contract';
import { route } from '../../platform/http/route';
import { addEntry, deleteEntry, listEntries } from './entries';
import { harvestOf, listLogs, logById } from './logs';

export const routes = [
  route(api.listGrowLogs, (work, { user, query }) => listLogs(work, user.id, query.cursor)),
  route(api.getGrowLog, async (work, { user, params }) => ({
    ...(await logById(work, user.id, params.id)),
    harvest: await harvestOf(work, params.id),
  })),
  route(api.listGrowEntries, (work, { user, params, query }) =>
    listEntries(work, user.id, params.id, query.cursor),
  ),
  route(api.addGrowEntry, (work, { user, params, body }) => addEntry(work, user, params.id, body)),
  route(api.deleteGrowEntry, (work, { user, params }) =>
    deleteEntry(work, user.id, params.id, params.entryId),
  ),
];
