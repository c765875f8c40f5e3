import { api, CLAIM_LIMITS, type ClaimRequest, type ClaimTray } from '@market/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiMutation, useApiPages, useApiQuery } from '@/api';
import { ChipGroup, EmptyView, PagedList, Toggle } from '@/ui';
import { CLAIM_READS } from '../wording';
import { ClaimCard } from './ClaimCard';
import { SentAndReceived } from './SentAndReceived';

const EMPTY_TRAYS: Record<ClaimTray, { title: string; message: string }> = {
  waiting: {
    title: 'No requests waiting',
    message: 'When a neighbor asks for one of your listings, you answer here.',
  },
  held: { title: 'Nothing held back', message: 'Requests that are held back wait here, and raise no alert.' },
  past: {
    title: 'No past requests',
    message: 'Answered and withdrawn requests stay here, where you can still report them.',
  },
};

const asCard = (claim: ClaimRequest) => <ClaimCard key={claim.id} claim={claim} />;

export const RequestsPage = () => (
  <SentAndReceived title="Requests" sent={<Sent />} received={<Received />} />
);

function Sent() {
  return (
    <PagedList
      query={useApiPages(api.listSentClaims)}
      renderItem={asCard}
      empty={
        <EmptyView
          icon="hand-left-outline"
          title="No requests sent"
          message="Claim or request a listing, and follow the answer here."
          action={{ label: 'Browse listings', onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

function Received() {
  const [tray, setTray] = useState<ClaimTray>('waiting');
  const claims = useApiPages(api.listIncomingClaims, { query: { tray } });
  const inbox = useApiQuery(api.getRequestInbox).data;
  const holding = useApiMutation(api.updateRequestInbox, { invalidates: CLAIM_READS });
  const counted = (label: string, count = 0) => (count ? `${label} · ${count}` : label);
  const trays: { value: ClaimTray; label: string }[] = [
    { value: 'waiting', label: counted('Waiting', inbox?.waiting) },
    { value: 'held', label: counted('Held back', inbox?.held) },
    { value: 'past', label: 'Past' },
  ];

  const header = (
    <View className="gap-2 pb-2">
      <ChipGroup label="Show" options={trays} value={tray} onChange={setTray} />
      {tray === 'held' && inbox && (
        <Toggle
          className="mb-1 rounded-lg bg-card px-4"
          label="Hold back new accounts"
          detail={`Requests from accounts under ${CLAIM_LIMITS.newAccountDays} days old come here instead. The sender isn’t told.`}
          value={inbox.holdNewAccounts}
          disabled={holding.isPending}
          onChange={(holdNewAccounts) => holding.mutate({ body: { holdNewAccounts } })}
        />
      )}
    </View>
  );
  return (
    <PagedList
      query={claims}
      header={header}
      renderItem={asCard}
      empty={<EmptyView icon="file-tray-outline" {...EMPTY_TRAYS[tray]} />}
    />
  );
}
