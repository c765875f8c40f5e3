import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInOnly, useAccount } from '@/auth';
import { AccountWatcher } from '@/features/accounts';
import { ClaimWatcher } from '@/features/claims';
import { BatchRunner } from '@/features/drafts';
import { ListingWatcher } from '@/features/listings';
import { MessageAlerts } from '@/features/messages';
import { SuspensionNotice } from '@/features/moderation';
import { OrderWatcher } from '@/features/orders';
import { OutboxRunner } from '@/features/outbox';
import { SafetySheets, VisibilityWatcher } from '@/features/safety';
import { UpdateAlerts } from '@/features/updates';

const OPEN_TO_ALL = ['settings/index', 'settings/password'];
const OPEN_WHILE_SUSPENDED = [...OPEN_TO_ALL, 'settings/delete-account', 'standing'];
const OPEN_TO_STAFF = [...OPEN_TO_ALL, 'staff', 'listings/[id]/index', 'markets/[id]', 'drops/[id]'];

/** A link can lead anywhere, so every screen is kept from the accounts that the server would refuse there. */
function ScreenGate({ name, children }: { name: string; children: ReactNode }) {
  const { role, suspended } = useAccount();
  if (role === 'moderator' && !OPEN_TO_STAFF.includes(name)) return <Redirect href="/staff" />;
  if (suspended && !OPEN_WHILE_SUSPENDED.includes(name)) return <SuspensionNotice />;
  return children;
}

function NeighborWatchers() {
  const { role, suspended } = useAccount();
  if (role !== 'neighbor' || suspended) return null;
  return (
    <>
      <ListingWatcher />
      <UpdateAlerts />
      <MessageAlerts />
      <ClaimWatcher />
      <OrderWatcher />
      <OutboxRunner />
      <BatchRunner />
      <VisibilityWatcher />
      <SafetySheets />
    </>
  );
}

export default function SignedInLayout() {
  return (
    <SignedInOnly>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <ScreenGate name={route.name}>{children}</ScreenGate>}
      />
      <AccountWatcher />
      <NeighborWatchers />
    </SignedInOnly>
  );
}

export { CrashView as ErrorBoundary } from '@/ui';
