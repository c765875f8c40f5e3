import { DRAFT_REFUSALS } from '@market/contract';
import { subHours } from 'date-fns';
import { useEffect } from 'react';
import { asProblem, notifyProblem, type Problem } from '@/api';
import { useAccount } from '@/auth';
import { startWorker, worthRetrying } from '@/features/outbox';
import { isFinished, type DraftCard, type Task } from './card';
import { cardsOf, currentPhase, dropUnusedFiles, removeCard, replaceCard } from './cards';
import { perform } from './perform';
import { dueTasks, LANES } from './schedule';
import { afterOutcome, type Outcome } from './task-outcomes';

const FINISHED_CARD_HOURS = 12;
const TRIES_ON_A_SERVER_FAULT = 3;

/** A model that is missing, or keeps failing on a photo, must not leave its card spinning. */
function shouldWait(problem: Problem, task: Task, failures: number) {
  const modelFailed =
    problem.code === DRAFT_REFUSALS.unavailable ||
    (problem.status === 500 && failures >= TRIES_ON_A_SERVER_FAULT);
  return worthRetrying(problem, failures) && !(LANES[task.kind] === 'read' && modelFailed);
}

async function run(accountId: string, card: DraftCard, task: Task, earlierFailures: number) {
  const record = (outcome: Outcome) =>
    replaceCard(accountId, card.id, (latest) => afterOutcome(latest, task.id, outcome));
  try {
    const outcome = await perform(accountId, card, task);
    record(outcome);
    // Another tab may have shrunk the same photo first.
    if (outcome.kind === 'done' && outcome.changes?.file) dropUnusedFiles(accountId, [outcome.changes.file]);
  } catch (error) {
    const problem = asProblem(error);
    const waits = shouldWait(problem, task, earlierFailures + 1);
    record({ kind: waits ? 'deferred' : 'refused', code: problem.code, message: problem.message });
    if (waits) throw problem;
    // A card with a draft shows no failure of its own.
    if (card.draft && currentPhase(accountId, card) === 'open') notifyProblem(problem);
  }
}

export function startBatch(accountId: string) {
  const cards = cardsOf(accountId);
  const longAgo = subHours(Date.now(), FINISHED_CARD_HOURS).getTime();
  for (const card of cards.all()) {
    if (card.order < longAgo && isFinished(card, currentPhase(accountId, card)))
      removeCard(accountId, card.id);
  }
  return startWorker((state) =>
    dueTasks(cards.all(), state).map(({ card, task }) => ({
      id: task.id,
      run: (earlierFailures) => run(accountId, card, task, earlierFailures),
    })),
  );
}

/** Keeps photos moving on every screen of the signed-in app. */
export function BatchRunner() {
  const accountId = useAccount().id;
  useEffect(() => startBatch(accountId), [accountId]);
  return null;
}
