import { CLAIM_LIMITS } from '@market/contract';
import { differenceInDays } from 'date-fns';
import { timeAgo } from '@/lib';
import { Text } from '@/ui';

const isNew = (joinedAt: string) => differenceInDays(Date.now(), joinedAt) < CLAIM_LIMITS.newAccountDays;

export function AccountAge({ joinedAt }: { joinedAt: string }) {
  return (
    <Text variant="note" tone={isNew(joinedAt) ? 'warning' : 'second'}>
      {isNew(joinedAt) ? 'New account, joined' : 'Joined'} {timeAgo(joinedAt)}
    </Text>
  );
}
