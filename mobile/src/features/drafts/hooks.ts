import { api, DRAFT_LIMITS, type AIDraft } from '@market/contract';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { notifyProblem, useApiQuery, useForeground, useOnline } from '@/api';
import { useAccount } from '@/auth';
import { countOf, notify } from '@/lib';
import { pickOriginals, type PhotoSource } from '@/features/media';
import { callerFor } from '@/features/outbox';
import { useBatchActions } from './actions';
import { nextTask } from './card';
import { cardsOf, postOfCard, removeCard, useCards } from './cards';
import { reconcile } from './reconcile';

const CATALOGUE_FRESH_MS = 60 * 60 * 1000;

/** It is kept on the device, so that a card can be renamed with no connection. */
export const useCatalogue = () =>
  useApiQuery(api.listCatalogue, {}, { staleTime: CATALOGUE_FRESH_MS }).data?.items;

export async function fetchOtherDevicesWork(accountId: string) {
  const cards = cardsOf(accountId);
  const before = cards.all();
  const openDrafts: AIDraft[] = [];
  let cursor: string | undefined;
  do {
    const page = await callerFor(accountId)(api.listDrafts, { query: { cursor } });
    openDrafts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  const hasPost = (card: (typeof before)[number]) => Boolean(postOfCard(accountId, card));
  const { put, remove } = reconcile({ before, now: cards.all(), openDrafts, hasPost });
  put.forEach(cards.put);
  for (const { id } of remove) removeCard(accountId, id);
}

/** Looks at the server's open drafts whenever the tab is in view and the batch comes to rest. */
export function useOtherDevicesWork() {
  const accountId = useAccount().id;
  const due = [useOnline(), useForeground(), useIsFocused(), !useCards().some(nextTask)].every(Boolean);
  useEffect(() => {
    // The cards on the device stand by themselves, so a failure only delays this until next time.
    if (due) fetchOtherDevicesWork(accountId).catch(() => {});
  }, [accountId, due]);
}

export function useAddPhotos(onAdding: () => void) {
  const { addPhoto } = useBatchActions();
  return async (source: PhotoSource) => {
    // A phone's camera reopens until it is closed. A browser opens it only on a tap.
    const rounds = source === 'camera' && Platform.OS !== 'web' ? DRAFT_LIMITS.batch : 1;
    for (let round = 0; round < rounds; round++) {
      const uris = await pickOriginals(source, DRAFT_LIMITS.batch);
      if (uris.length === 0) return;
      if (round === 0) onAdding();
      for (const uri of uris) await addPhoto(uri).catch(notifyProblem);
    }
  };
}

/** Publishes cards, after asking for a pickup spot if the seller has none. */
export function usePublishing() {
  const actions = useBatchActions();
  const online = useOnline();
  const spots = useApiQuery(api.listSpots);
  const [awaitingSpot, setAwaitingSpot] = useState<string[] | null>(null);

  const { refetch } = spots;
  const mayLackSpot = online && !spots.data?.items.length;

  const publish = useCallback(
    async (ids: string[]) => {
      const ready = actions.check(ids).map(({ id }) => id);
      if (ids.length > 1 && ready.length < ids.length) {
        notify(`${countOf(ids.length - ready.length, 'card needs', 'cards need')} fixing first`, {
          tone: 'info',
        });
      }
      if (ready.length === 0) return;
      // Offline they are queued all the same, and the server says so if a spot is missing.
      const hasNoSpot = mayLackSpot && (await refetch()).data?.items.length === 0;
      if (hasNoSpot) setAwaitingSpot(ready);
      else actions.publish(ready);
    },
    [actions, mayLackSpot, refetch],
  );

  const spotSheet = {
    open: awaitingSpot !== null,
    onClose: () => setAwaitingSpot(null),
    onCreated: () => actions.publish(awaitingSpot ?? []),
  };
  return { publish, spotSheet };
}
