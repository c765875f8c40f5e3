import { api } from '@market/contract';
import { View } from 'react-native';
import { useApiPages, useApiQuery } from '@/api';
import { Row, RowGroup } from '@/ui';
import { ClaimCard } from './ClaimCard';

const MOST_SHOWN = 3;

/** The newest waiting requests, and the way to the rest. */
export function IncomingClaims() {
  const waiting = useApiPages(api.listIncomingClaims, { query: { tray: 'waiting' } });
  const inbox = useApiQuery(api.getRequestInbox).data;
  const counts =
    inbox &&
    [inbox.waiting && `${inbox.waiting} waiting`, inbox.held && `${inbox.held} held back`].filter(Boolean);
  return (
    <View className="gap-3">
      {waiting.items.slice(0, MOST_SHOWN).map((claim) => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
      <RowGroup>
        <Row
          icon="hand-left-outline"
          label="Requests"
          value={counts && (counts.join(', ') || 'None waiting')}
          href="/requests?view=received"
        />
      </RowGroup>
    </View>
  );
}
