import { eq, sql, type SQL } from 'drizzle-orm';
import { conflict, forbidden } from '../../platform/http/refusals';
import type { Work } from '../../platform/work';
import { cases } from './tables';

const [NO_STAKE, OWN_DECISION, OWN_ACCOUNT] = [0, 1, 2];

const RECUSALS: Record<number, string> = {
  [OWN_DECISION]: 'This appeals your own decision, so it goes to a colleague.',
  [OWN_ACCOUNT]: 'This concerns your personal account, so it goes to a colleague.',
};

/** The stake that the row `m` of `moderators` has in the row of `cases`. */
const stake = sql.raw(`case
  when m.personal_user_id is not null and (cases.owner_id = m.personal_user_id or exists (
    select from reports r where r.case_id = cases.id and m.personal_user_id in (r.reporter_id, r.accused_id))
  ) then ${OWN_ACCOUNT}
  when cases.appeals @> jsonb_build_array(jsonb_build_object('deciderId', m.user_id)) then ${OWN_DECISION}
  else ${NO_STAKE} end`);

/** A moderator's stake in a case when a colleague has less, and otherwise null. So every case has someone to take it. */
export const recusingStake = (moderatorId: string | SQL) =>
  sql<number | null>`(select case
      when mine.stake = ${sql.raw(String(NO_STAKE))} then null
      when mine.stake > (select min(${stake}) from moderators m) then mine.stake end
    from (select ${stake} as stake from moderators m where m.user_id = ${moderatorId} offset 0) mine)`;

export const mayTake = (moderatorId: string | SQL) => sql`${recusingStake(moderatorId)} is null`;
export const mayRead = (moderatorId: string) =>
  sql`${recusingStake(moderatorId)} is distinct from ${OWN_ACCOUNT}`;

export const recusalFor = (ownStake: number | null) => RECUSALS[ownStake ?? NO_STAKE] ?? null;

async function stakeIn(work: Work, moderatorId: string, caseId: string) {
  const [row] = await work.db
    .select({ stake: recusingStake(moderatorId) })
    .from(cases)
    .where(eq(cases.id, caseId));
  return row?.stake ?? null;
}

export async function requireMayTake(work: Work, moderatorId: string, caseId: string) {
  const recusal = recusalFor(await stakeIn(work, moderatorId, caseId));
  if (recusal) throw conflict('for_colleague', recusal);
}

/** Reading the case of one's personal account would show who reported it. */
export async function requireMayRead(work: Work, moderatorId: string, caseId: string) {
  const ownStake = await stakeIn(work, moderatorId, caseId);
  const recusal = ownStake === OWN_ACCOUNT && recusalFor(ownStake);
  if (recusal) throw forbidden('for_colleague', recusal);
}
