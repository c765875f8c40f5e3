import { api } from '@market/contract';
import { useEffect, useRef } from 'react';
import { invalidate } from '@/api';
import { useAccount } from '@/auth';
import { useServerEvent } from '@/socket';
import { forgetWhatWasSeen } from '../forget';

/** Follows the account's blocks, so that one made on another device, or while this one was away, holds here too. */
export function VisibilityWatcher() {
  useServerEvent('visibility.changed', () => invalidate(api.getMe));

  const blocked = [...useAccount().blockedIds].sort().join();
  const known = useRef(blocked);
  useEffect(() => {
    if (blocked !== known.current) forgetWhatWasSeen();
    known.current = blocked;
  }, [blocked]);
  return null;
}
