import { router } from 'expo-router';
import { EmptyView, PagedList, Screen } from '@/ui';
import { DecisionCard } from './DecisionCard';
import { useOwnDecisions } from './use-decisions';

export function StandingPage() {
  return (
    <Screen title="Warnings and appeals" back="/settings" scroll={false}>
      <PagedList
        query={useOwnDecisions()}
        renderItem={(decision) => <DecisionCard key={decision.id} decision={decision} />}
        empty={
          <EmptyView
            icon="shield-checkmark-outline"
            title="You’re in good standing"
            message="If a moderator ever rejects or removes something of yours, the reason shows here."
            action={{ label: 'Read the community rules', onPress: () => router.push('/rules') }}
          />
        }
      />
    </Screen>
  );
}
