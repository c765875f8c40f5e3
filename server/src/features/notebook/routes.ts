import { api } from '@market/contract';
import { route } from '../../platform/http/route';
import { addEntry, deleteEntry, listEntries, updateEntry } from './entries';
import { monthlySummary } from './totals';

export const routes = [
  route(api.listLedgerEntries, (work, { user, query }) => listEntries(work, user.id, query)),
  route(api.getLedgerSummary, (work, { user, query }) => monthlySummary(work, user.id, query.month)),
  route(api.addLedgerEntry, (work, { user, body }) => addEntry(work, user.id, body)),
  route(api.updateLedgerEntry, (work, { user, params, body }) => updateEntry(work, user.id, params.id, body)),
  route(api.deleteLedgerEntry, (work, { user, params }) => deleteEntry(work, user.id, params.id)),
];
