import { Redirect, router, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { invalidate } from '@/api';
import { useAccount } from '@/auth';
import { useOnConnect, useServerEvent } from '@/socket';
import { KeysSheet } from '../keys/KeysSheet';
import { useKeys } from '../keys/use-keys';
import { QUEUE_READS, STAFF_READS } from '../reads';
import { ReverseSheet } from '../review/ReverseSheet';
import { showQueue, takeNext, useShift } from './shift';
import { Sidebar } from './Sidebar';
import { useWide } from './use-wide';

const REFRESH_MS = 1000;

function Console({ children }: { children: ReactNode }) {
  const wide = useWide();
  const inCase = usePathname().startsWith('/staff/cases/');
  const lastDecision = useShift((shift) => shift.lastDecision);
  const [sheet, setSheet] = useState<'keys' | 'reverse' | null>(null);
  const close = () => setSheet(null);

  const refreshQueue = useThrottledCallback(() => invalidate(...QUEUE_READS), REFRESH_MS);
  useServerEvent('case.changed', () => refreshQueue());
  useOnConnect(() => invalidate(...STAFF_READS));
  useEffect(() => () => useShift.setState(useShift.getInitialState()), []);

  useKeys({
    n: !inCase && (() => takeNext()),
    q: showQueue,
    z: lastDecision !== null && (() => setSheet('reverse')),
    '/': () => router.navigate('/staff/look-up'),
    '?': () => setSheet('keys'),
  });

  return (
    <View className="flex-1 flex-row bg-page">
      {wide && <Sidebar onKeys={() => setSheet('keys')} onReverse={() => setSheet('reverse')} />}
      <View className="flex-1">{children}</View>
      {sheet === 'keys' && <KeysSheet onClose={close} />}
      {sheet === 'reverse' && lastDecision && <ReverseSheet decision={lastDecision} onClose={close} />}
    </View>
  );
}

/** What every staff screen shares: the sidebar, live counts and shortcuts. */
export function StaffConsole({ children }: { children: ReactNode }) {
  return useAccount().role === 'moderator' ? <Console>{children}</Console> : <Redirect href="/" />;
}
