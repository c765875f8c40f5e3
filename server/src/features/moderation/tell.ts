import { PENALTIES } from '@market/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import { emitToUsers } from '../../platform/realtime/rooms';
import type { Work } from '../../platform/work';
import { approvedClaimants } from '../claims';
import { acceptedBuyers } from '../orders';
import { sendNotice } from '../updates';
import { titleOf, type CaseRow } from './case-log';
import { evidence, type DecisionRow } from './tables';
import { headlineOf } from './wording';

export async function tellOwner(work: Work, userId: string, title: string, body: string, link = '/standing') {
  await sendNotice(work, { userId, kind: 'staff_decision', title, body, link });
  emitToUsers(work, [userId], 'account.changed', {});
}

/** A dismissal is kept from the owner, who would otherwise learn that someone reported them. */
export async function announce(work: Work, row: CaseRow, decision: DecisionRow) {
  const { subjectId, outcome, reason } = decision;
  if (PENALTIES.includes(outcome)) await tellOwner(work, subjectId, headlineOf(decision, row), reason);
  if (outcome === 'approve') {
    const link = row.targetType === 'listing' ? `/listings/${row.targetId}` : '/market';
    await tellOwner(work, subjectId, headlineOf(decision, row), reason || 'Neighbors can see it now.', link);
  }
}

export async function tellReporters(work: Work, reported: { reporterId: string }[], body: string) {
  for (const userId of new Set(reported.map(({ reporterId }) => reporterId))) {
    const title = 'An update on your report';
    await sendNotice(work, { userId, kind: 'report_outcome', title, body, link: '/settings/reports' });
  }
}

export const FOOD_WARNING = 'food_warning';
export const foodWarningLink = (caseId: string) => `/rules?warning=${caseId}`;

/** The title when it was first reported, since a seller may have renamed it. */
async function titleBuyersKnow({ db }: Work, row: CaseRow) {
  const [first] = await db
    .select({ content: evidence.content })
    .from(evidence)
    .where(and(eq(evidence.caseId, row.id), isNotNull(evidence.reportId)))
    .orderBy(evidence.version)
    .limit(1);
  return first ? titleOf(first.content) : row.title;
}

/** These notices are about nobody, so that a block or the seller's suspension cannot hide them. */
export async function tellBuyers(work: Work, row: CaseRow, { withdrawn }: { withdrawn: boolean }) {
  const title = await titleBuyersKnow(work, row);
  const words = withdrawn
    ? {
        title: 'A food safety warning was withdrawn',
        body: `A moderator has withdrawn the warning about “${title}”.`,
      }
    : {
        title: 'Food that you got may be unsafe',
        body: `A moderator removed “${title}” because it may be unsafe. Don’t eat it. If you feel ill, call a doctor.`,
      };
  const served = [
    ...(await approvedClaimants(work, row.targetId)),
    ...(await acceptedBuyers(work, row.targetId)),
  ];
  for (const userId of new Set(served))
    await sendNotice(work, { userId, kind: FOOD_WARNING, ...words, link: foodWarningLink(row.id) });
}
