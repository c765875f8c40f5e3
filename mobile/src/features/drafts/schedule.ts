import type { WorkerState } from '@/features/outbox';
import { nextTask, type DraftCard, type Task } from './card';

/** Few uploads at once, so that on a weak signal the first cards fill in early. */
export const LANE_WIDTHS = { shrink: 1, upload: 2, read: 3, change: 3, post: Infinity } as const;

export const LANES = {
  shrink: 'shrink',
  upload: 'upload',
  draft: 'read',
  'read-list': 'read',
  name: 'change',
  discard: 'change',
  restore: 'change',
  post: 'post',
} as const satisfies Record<Task['kind'], keyof typeof LANE_WIDTHS>;

/** The tasks to start now, earliest card first. Offline, only those that need no server. */
export function dueTasks(cards: DraftCard[], { online, running, resting }: WorkerState) {
  const room: Record<keyof typeof LANE_WIDTHS, number> = { ...LANE_WIDTHS };
  for (const { id, kind } of cards.flatMap(({ todo }) => todo)) if (running.has(id)) room[LANES[kind]]--;

  return cards.flatMap((card) => {
    const task = nextTask(card);
    if (!task || running.has(task.id) || resting.has(task.id)) return [];
    const possible = online || task.kind === 'shrink' || task.kind === 'post';
    return possible && room[LANES[task.kind]]-- > 0 ? { card, task } : [];
  });
}
