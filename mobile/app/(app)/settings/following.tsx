import { FollowedMarketRows } from '@/features/following';
import { AlertChoices } from '@/features/updates';
import { Screen } from '@/ui';

export default function FollowingSettings() {
  return (
    <Screen title="Notifications" back="/settings">
      <AlertChoices />
      <FollowedMarketRows />
    </Screen>
  );
}
