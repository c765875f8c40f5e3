import { useEffect } from 'react';
import { useAccount } from '@/auth';
import { startSending } from '../sender';

/** It lives in the signed-in layout, so the end of a session pauses the outbox. */
export function OutboxRunner() {
  const accountId = useAccount().id;
  useEffect(() => startSending(accountId), [accountId]);
  return null;
}
