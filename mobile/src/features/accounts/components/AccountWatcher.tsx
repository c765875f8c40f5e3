import { api } from '@market/contract';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { invalidate } from '@/api';
import { useAccount, useFreshAccount } from '@/auth';
import { useOnConnect, useServerEvent, useSocketConnection } from '@/socket';
import { useLocationRefresh } from '../profile';

/** Holds the socket and keeps the account current. A suspension leads back to the tabs, where its notice is. */
export function AccountWatcher() {
  useSocketConnection();
  useFreshAccount();
  useLocationRefresh();
  useServerEvent('account.changed', () => invalidate(api.getMe));
  useOnConnect(() => invalidate(api.getMe));

  const { suspended } = useAccount();
  const wasSuspended = useRef(suspended);
  useEffect(() => {
    if (suspended && !wasSuspended.current && router.canDismiss()) router.dismissAll();
    wasSuspended.current = suspended;
  }, [suspended]);
  return null;
}
