import { api } from '@market/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect } from 'vitest';
import { afterEvent, blankCase } from '../src/features/moderation/case-state';
import { caseLog, cases } from '../src/features/moderation/tables';
import { itemsOf } from './dealings';
import { byId, report, wholeQueue } from './staff';
import { useTestApp } from './test-app';

/** A listing's status as this viewer finds it, or the refusal's. */
export async function statusFor(viewer, listing) {
  const { status, body } = await viewer.attempt(api.getListing, byId(listing));
  return body.status ?? status;
}
export const updatesOf = (person) => itemsOf(person, api.listUpdates);
export const decisionsOf = (person) => itemsOf(person, api.listOwnDecisions);
export const edit = (seller, listing, body) => seller.call(api.updateListing, { ...byId(listing), body });

/** A test app with two moderators. Whatever the file's tests do, the log and the counts must still agree with the cases. */
export function useStaffedTown() {
  const town = useTestApp();
  const [dana, eli] = [{}, {}];
  beforeAll(async () => {
    Object.assign(dana, await town.moderator('Dana'));
    Object.assign(eli, await town.moderator('Eli'));
  });

  afterAll(async () => {
    for (const row of await town.db.select().from(cases)) {
      const log = await town.db.select().from(caseLog).where(eq(caseLog.caseId, row.id)).orderBy(caseLog.seq);
      const fold = (state, { event, createdAt }) => afterEvent(state, event, createdAt);
      expect(row).toMatchObject(log.reduce(fold, blankCase(log[0].createdAt)));
    }
    const { counts, aging } = await dana.call(api.countCases);
    for (const [filter, count] of Object.entries({ ...counts, aging }))
      expect(await wholeQueue(dana, filter)).toHaveLength(count);
  });

  const neighbors = (...names) => Promise.all(names.map((name) => town.signUp({ name })));
  async function reportedListing() {
    const [seller, buyer] = await neighbors('Sam', 'Bea');
    const listing = await seller.post();
    await report(buyer, 'listing', listing);
    return { seller, buyer, listing };
  }
  return { town, dana, eli, neighbors, reportedListing };
}
