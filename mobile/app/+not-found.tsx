import { router } from 'expo-router';
import { EmptyView, Screen } from '@/ui';

export default function NotFound() {
  return (
    <Screen title="Not found">
      <EmptyView
        icon="trail-sign-outline"
        title="This link leads nowhere"
        message="It may be mistyped or out of date."
        action={{ label: 'Go to Browse', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
