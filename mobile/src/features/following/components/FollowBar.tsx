import type { FollowLevel, Market } from '@market/contract';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { countOf } from '@/lib';
import { Button, IconButton, Text } from '@/ui';
import { useFollow } from '../use-follow';
import { markSeenQuietly } from '../use-mark-seen';
import { LEVELS, LevelSheet } from './LevelSheet';

interface ButtonProps {
  level: FollowLevel | null;
  onChange: (level: FollowLevel | null) => void;
  /** Tells one from another in a list. */
  marketName?: string;
}

export function FollowButton({ level, onChange, marketName }: ButtonProps) {
  const label = level ? 'Following' : 'Follow';
  return (
    <Button
      small
      variant={level ? 'secondary' : 'primary'}
      icon={marketName ? undefined : level ? 'checkmark' : 'add'}
      label={label}
      aria-label={marketName ? `${label} ${marketName}` : label}
      onPress={() => onChange(level ? null : 'everything')}
    />
  );
}

/** For the Market Page. Opening that page also counts as seeing what is new there. */
export function FollowBar({
  market: { id, name, following, followerCount, followLevel },
}: {
  market: Market;
}) {
  const [level, setLevel] = useFollow(id, followLevel);
  const [choosing, setChoosing] = useState(false);
  useEffect(() => void (following && markSeenQuietly({ marketIds: [id] })), [id, following]);

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 pr-2">
        <Text strong aria-live="polite">
          {countOf(followerCount - Number(following) + Number(level !== null), 'follower')}
        </Text>
        <Text variant="caption" tone="second">
          Sellers never see who follows
        </Text>
      </View>
      {level && (
        <IconButton
          icon={LEVELS[level].icon}
          tone="action"
          label={`Updates: ${LEVELS[level].label}`}
          onPress={() => setChoosing(true)}
        />
      )}
      <FollowButton level={level} onChange={setLevel} />
      <LevelSheet
        marketName={name}
        open={choosing}
        onClose={() => setChoosing(false)}
        level={level}
        onChange={setLevel}
      />
    </View>
  );
}
