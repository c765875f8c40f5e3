import { FOLLOW_LEVELS, type FollowLevel } from '@market/contract';
import { Button, OptionSheet } from '@/ui';

export const LEVELS = {
  everything: {
    label: 'Everything',
    icon: 'notifications-outline',
    detail: 'New listings, restocks and Drops, bundled',
  },
  drops: { label: 'Drops only', icon: 'flash-outline', detail: 'When a Drop is announced, opens or changes' },
  muted: {
    label: 'Muted',
    icon: 'notifications-off-outline',
    detail: 'No updates. It stays in your Following view',
  },
} as const;

const OPTIONS = FOLLOW_LEVELS.map((value) => ({ value, ...LEVELS[value] }));

interface Props {
  marketName: string;
  open: boolean;
  onClose: () => void;
  level: FollowLevel | null;
  onChange: (level: FollowLevel | null) => void;
}

export function LevelSheet({ marketName, level, onChange, ...sheet }: Props) {
  function unfollow() {
    sheet.onClose();
    onChange(null);
  }
  return (
    <OptionSheet
      {...sheet}
      label={`Updates from ${marketName}`}
      options={OPTIONS}
      value={level}
      onChange={onChange}
      footer={<Button variant="plain-danger" label="Unfollow" onPress={unfollow} />}
    />
  );
}
