import { api } from '@market/contract';
import { reportOn } from './dealings';

export const byId = ({ id }) => ({ params: { id } });
export const EGGS = { title: 'Brown eggs', categoryId: 'eggs', unit: 'dozen' };

export const report = (reporter, targetType, target, reason = 'scam', more = {}) =>
  reportOn(reporter, targetType, target.id, { reason, ...more });

/** Every case in one of the queue's views. */
export async function wholeQueue(moderator, filter = 'all') {
  const cases = [];
  let cursor;
  do {
    const page = await moderator.call(api.listCases, { query: { filter, cursor } });
    cases.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return cases;
}

/** The whole file of the case about a target, open or closed. */
export async function caseOn(moderator, target) {
  const isOn = ({ targetId }) => targetId === target.id;
  const row = (await wholeQueue(moderator)).find(isOn) ?? (await wholeQueue(moderator, 'decided')).find(isOn);
  return moderator.call(api.getCase, byId(row));
}

export const verdict = ({ id, version }, outcome, more = {}) => ({
  params: { id },
  body: { version, outcome, reason: `Reason to ${outcome}`, ...more },
});

export const decideOn = async (moderator, target, outcome, more = {}) =>
  moderator.call(api.decideCase, verdict(await caseOn(moderator, target), outcome, more));
