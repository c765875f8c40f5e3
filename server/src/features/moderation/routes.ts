import { api } from '@market/contract';
import { wholeList } from '../../platform/db/cursor';
import { route } from '../../platform/http/route';
import type { Viewer, Work } from '../../platform/work';
import { appeal, ownDecisions } from './appeals';
import { decideBatch, dismissReporter } from './batches';
import { caseFile, caseLogPage } from './case-file';
import type { CaseRow } from './case-log';
import { addNote, openCase, sealPhoto } from './casework';
import { decideCase } from './decide';
import {
  addStockReason,
  deleteStockReason,
  listStockReasons,
  namePersonalAccount,
  staffProfile,
  updateStockReason,
} from './desk';
import { leaseNext, release, takeOrRenew } from './leases';
import { lookUp } from './look-up';
import { personFile } from './people';
import { caseSummary, countCases, listCases } from './queue';
import { reverseDecision } from './reverse';
import type { DecisionRow } from './tables';

const summarize = async (work: Work, user: Viewer, step: Promise<CaseRow>) =>
  caseSummary(work, user.id, (await step).id);

const decided = async (work: Work, user: Viewer, { id, caseId }: DecisionRow) => ({
  ...(await caseSummary(work, user.id, caseId)),
  decisionId: id,
});

async function allDecided(work: Work, user: Viewer, made: DecisionRow[]) {
  const items = [];
  for (const decision of made) items.push(await decided(work, user, decision));
  return wholeList(items);
}

export const routes = [
  route(api.listCases, (work, { user, query }) => listCases(work, user.id, query.filter, query.cursor)),
  route(api.countCases, countCases),
  route(api.leaseNextCase, async (work, { user, body }) => {
    const row = await leaseNext(work, user, body);
    return row && caseSummary(work, user.id, row.id);
  }),
  route(api.openCase, (work, { user, body }) => summarize(work, user, openCase(work, user, body))),
  route(api.getCase, (work, { user, params }) => caseFile(work, user, params.id)),
  route(api.listCaseLog, (work, { user, params, query }) =>
    caseLogPage(work, user.id, params.id, query.cursor),
  ),
  route(api.leaseCase, (work, { user, params }) => summarize(work, user, takeOrRenew(work, user, params.id))),
  route(api.releaseCase, (work, { user, params }) => summarize(work, user, release(work, user, params.id))),
  route(api.addCaseNote, (work, { user, params, body }) =>
    summarize(work, user, addNote(work, user, params.id, body.text)),
  ),
  route(api.sealPhoto, (work, { user, params, body }) =>
    summarize(work, user, sealPhoto(work, user, params.id, body)),
  ),

  route(api.decideCase, async (work, { user, params, body }) =>
    decided(work, user, await decideCase(work, user, params.id, body)),
  ),
  route(api.decideBatch, async (work, { user, body }) =>
    allDecided(work, user, await decideBatch(work, user, body)),
  ),
  route(api.dismissReporter, async (work, { user, params, body }) =>
    allDecided(work, user, await dismissReporter(work, user, params.id, body)),
  ),
  route(api.reverseDecision, (work, { user, params, body }) =>
    summarize(work, user, reverseDecision(work, user, params.id, body.reason)),
  ),

  route(api.staffLookUp, (work, { query }) => lookUp(work, query.q)),
  route(api.getPersonFile, (work, { user, params }) => personFile(work, user.id, params.id)),
  route(api.getStaffProfile, (work, { user }) => staffProfile(work, user.id)),
  route(api.namePersonalAccount, (work, { user, body }) =>
    namePersonalAccount(work, user.id, body.personalEmail),
  ),
  route(api.listStockReasons, async (work) => wholeList(await listStockReasons(work))),
  route(api.addStockReason, (work, { body }) => addStockReason(work, body)),
  route(api.updateStockReason, (work, { params, body }) => updateStockReason(work, params.id, body)),
  route(api.deleteStockReason, (work, { params }) => deleteStockReason(work, params.id)),

  route(api.getOperatorContact, ({ settings }) => ({ contact: settings.OPERATOR_CONTACT ?? null })),
  route(api.listOwnDecisions, (work, { user, query }) => ownDecisions(work, user.id, query)),
  route(api.appealDecision, (work, { user, params, body }) => appeal(work, user, params.id, body.text)),
];
