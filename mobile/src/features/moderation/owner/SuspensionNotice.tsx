import { api } from '@market/contract';
import { useApiQuery } from '@/api';
import { signOut } from '@/auth';
import { Callout, QueryView, Row, RowGroup, Screen } from '@/ui';
import { DecisionCard } from './DecisionCard';
import { useOwnDecisions } from './use-decisions';

/** A suspension's end comes with no event. */
const CHECK_MS = 60_000;

export function SuspensionNotice() {
  const account = useApiQuery(api.getMe, {}, { refetchInterval: CHECK_MS });
  const decisions = useOwnDecisions();
  const suspensions = decisions.items.filter(
    ({ outcome, reversedAt }) => outcome === 'suspend' && !reversedAt,
  );

  return (
    <Screen
      title="Account suspended"
      back={false}
      onRefresh={() => Promise.all([account.refetch(), decisions.refetch()])}
    >
      <Callout
        tone="warning"
        message="While this lasts, neighbors can’t see your Market or listings, and you can’t post, order or send messages."
      />
      <QueryView query={decisions}>
        {() => suspensions.map((decision) => <DecisionCard key={decision.id} decision={decision} />)}
      </QueryView>
      <RowGroup>
        <Row icon="people-outline" label="Community rules and contact" href="/rules" />
        <Row icon="arrow-undo-outline" label="Warnings and appeals" href="/standing" />
        <Row icon="settings-outline" label="Settings" href="/settings" />
      </RowGroup>
      <RowGroup>
        <Row icon="log-out-outline" label="Sign out" onPress={signOut} />
        <Row destructive icon="trash-outline" label="Delete Account" href="/settings/delete-account" />
      </RowGroup>
    </Screen>
  );
}
