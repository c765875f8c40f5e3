import { api, QUEUE_LANES, type QueueFilter } from '@market/contract';
import { router } from 'expo-router';
import { create } from 'zustand';
import { callApi, notifyProblem } from '@/api';
import { notify } from '@/lib';

const MOST_SKIPPED = 200;

interface Shift {
  filter: QueueFilter;
  /** Next passes over these until the rest are done. */
  skipped: string[];
  advancing: boolean;
  lastDecision: { id: string; summary: string } | null;
  /** The case and version that this moderator's latest step made, which is no news to them. */
  ownStep: { id: string; version: number } | null;
  /** Unsent notes by case, so that moving on loses no typing. */
  noteDrafts: Record<string, string>;
}

/** One moderator's time at the console. */
export const useShift = create<Shift>(() => ({
  filter: 'all',
  skipped: [],
  advancing: false,
  lastDecision: null,
  ownStep: null,
  noteDrafts: {},
}));

export const caseHref = (id: string) => `/staff/cases/${id}` as const;
export const personHref = (id: string) => `/staff/people/${id}` as const;
export const showQueue = () => router.dismissTo('/staff');

/** Leases the next case in the chosen filter and shows it, in place of the case on screen if there is one. */
export async function takeNext({ inPlace = false, skipping }: { inPlace?: boolean; skipping?: string } = {}) {
  const { filter, skipped, advancing } = useShift.getState();
  if (advancing) return;
  const skip = (skipping ? [...skipped, skipping] : skipped).slice(-MOST_SKIPPED);
  useShift.setState({ advancing: true, skipped: skip });
  try {
    const lane = QUEUE_LANES.find((known) => known === filter);
    const next = await callApi(api.leaseNextCase, { body: { lane, skip, swap: true } });
    if (!next) {
      useShift.setState({ skipped: [] });
      notify(skip.length > 0 ? 'Only cases that you skipped are left' : 'No more cases for you', {
        tone: 'info',
      });
      if (inPlace) showQueue();
    } else if (inPlace) router.setParams({ id: next.id });
    else router.push(caseHref(next.id));
  } catch (error) {
    notifyProblem(error);
  } finally {
    useShift.setState({ advancing: false });
  }
}
