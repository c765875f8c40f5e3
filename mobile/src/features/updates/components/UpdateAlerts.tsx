import { api, MARKET_UPDATE_KINDS } from '@market/contract';
import { useEffect, useEffectEvent } from 'react';
import { invalidate, useApiQuery } from '@/api';
import { LISTING_READS } from '@/features/listings';
import { pushService } from '@/notifications';
import { useOnConnect, useServerEvent } from '@/socket';
import { alertOnce, isUpdateAlert } from '../alerting';
import { INBOX_READS } from '../reads';
import { useMarkRead } from '../use-mark-read';

const MARKET_READS = [...LISTING_READS, api.listFollowedDrops, api.getDrop];

/** Raises alerts as updates arrive and, on each connection, for the unread ones that this device missed. */
export function UpdateAlerts() {
  const unread = useApiQuery(api.getUnreadUpdates);
  useApiQuery(api.getAlertSettings);
  const markRead = useMarkRead();

  async function catchUp() {
    // Never the cached reply: another device may have read those since.
    const { data, isError } = await unread.refetch();
    if (data && !isError) await alertOnce(data.alerts);
  }

  useOnConnect(async () => {
    await invalidate(api.getAlertSettings);
    await Promise.all([
      catchUp(),
      invalidate(api.listUpdates, api.listFollowedMarkets, api.listFollowedListings, api.listFollowedDrops),
    ]);
  });

  useServerEvent('update.new', (alert) => {
    const fromMarket = MARKET_UPDATE_KINDS.some((kind) => kind === alert.kind);
    void invalidate(...INBOX_READS, ...(fromMarket ? MARKET_READS : []));
    return alertOnce([alert]);
  });

  useServerEvent('update.changed', () =>
    invalidate(...INBOX_READS, api.getAlertSettings, api.listFollowedDrops, api.listFollowedMarkets),
  );

  const onOpen = useEffectEvent((id: string) => isUpdateAlert(id) && markRead([id]));
  useEffect(() => pushService.onOpen(({ id }) => onOpen(id)), []);
  useEffect(() => pushService.clear, []);
  return null;
}
