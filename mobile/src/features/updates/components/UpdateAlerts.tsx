import { api, MARKET_UPDATE_KINDS } from '@market/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { invalidate, keyOf, queryClient, useApiQuery } from '@/api';
import { FOLLOWING_READS } from '@/features/following';
import { pushService } from '@/notifications';
import { useOnConnect, useServerEvent } from '@/socket';
import { alertOnce, isUpdateAlert } from '../alerting';
import { INBOX_READS } from '../reads';
import { useMarkRead } from '../use-mark-read';

const BATCH_MS = 8000;
const MARKET_READS = [
  ...FOLLOWING_READS,
  api.getMarket,
  api.listMarketListings,
  api.listMarketDrops,
  api.getDrop,
  api.getListing,
  api.getRestockAlert,
];

/** Raises alerts as updates arrive and, on each connection, for the unread ones that this device missed. */
export function UpdateAlerts() {
  const unread = useApiQuery(api.getUnreadUpdates);
  useApiQuery(api.getAlertSettings);
  const markRead = useMarkRead();

  // Never from a cached reply: another device may have read those since.
  const [mountedAt] = useState(Date.now);
  const fetched = unread.dataUpdatedAt >= mountedAt ? unread.data : undefined;
  useEffect(() => void (fetched && alertOnce(fetched.alerts)), [fetched]);

  useOnConnect(async () => {
    // A read that began before the connection could miss what came between the two.
    await queryClient.cancelQueries({ queryKey: keyOf(api.getUnreadUpdates) });
    await invalidate(api.getAlertSettings);
    await invalidate(...INBOX_READS, ...FOLLOWING_READS);
  });

  // The rest of a seller's batch joins its update silently, so the screens look again.
  const lookAgain = useDebouncedCallback(
    () => invalidate(api.listUpdates, api.listUpdateListings, ...MARKET_READS),
    BATCH_MS,
  );

  useServerEvent('update.new', (alert) => {
    const fromMarket = MARKET_UPDATE_KINDS.some((kind) => kind === alert.kind);
    void invalidate(...INBOX_READS, ...(fromMarket ? MARKET_READS : [api.getOwnMarket]));
    if (fromMarket) void lookAgain();
    return alertOnce([alert]);
  });

  useServerEvent('update.changed', () =>
    invalidate(...INBOX_READS, api.getAlertSettings, api.listFollowedMarkets, api.listFollowedDrops),
  );

  const onOpen = useEffectEvent((id: string) => isUpdateAlert(id) && markRead([id]));
  useEffect(() => pushService.onOpen(({ id }) => onOpen(id)), []);
  useEffect(() => pushService.clear, []);
  return null;
}
