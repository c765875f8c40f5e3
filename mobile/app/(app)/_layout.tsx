import { Stack } from 'expo-router';
import { SignedInOnly, useAccount } from '@/auth';
import { AccountWatcher } from '@/features/accounts';
import { ClaimWatcher } from '@/features/claims';
import { BatchRunner } from '@/features/drafts';
import { ListingWatcher } from '@/features/listings';
import { MessageAlerts } from '@/features/messages';
import { OrderWatcher } from '@/features/orders';
import { OutboxRunner } from '@/features/outbox';
import { SafetySheets, VisibilityWatcher } from '@/features/safety';
import { UpdateAlerts } from '@/features/updates';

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
      <Stack screenOptions={{ headerShown: false }} />
      <AccountWatcher />
      <NeighborWatchers />
    </SignedInOnly>
  );
}

export { CrashView as ErrorBoundary } from '@/ui';
