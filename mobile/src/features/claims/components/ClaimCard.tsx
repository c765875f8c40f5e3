import type { ClaimRequest } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useAccount } from '@/auth';
import { SafetyLinks } from '@/features/safety';
import { timeAgo } from '@/lib';
import { Avatar, Button, Card, Tag, Text } from '@/ui';
import { useApproving, useDeclining, useWithdrawing } from '../hooks';
import { ASKING_WORDS, CLAIM_TAGS } from '../wording';
import { AccountAge } from './AccountAge';

/** A request, as either side sees it. */
export function ClaimCard({ claim }: { claim: ClaimRequest }) {
  const sent = useAccount().id === claim.requesterId;
  const other = sent ? claim.owner : claim.requester;
  const waiting = claim.status === 'pending';
  return (
    <Card
      role="group"
      aria-label={`${claim.listingTitle}, ${sent ? 'to' : 'from'} ${other.displayName}`}
      className="gap-3 pb-1"
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={other.displayName} size={40} />
        <View className="flex-1">
          <Text strong numberOfLines={2}>
            {other.displayName}
          </Text>
          {!sent && <AccountAge joinedAt={claim.requester.joinedAt} />}
        </View>
        {(sent || !waiting) && <Tag {...CLAIM_TAGS[claim.status]} />}
      </View>
      <Text variant="callout" tone="second">
        {sent ? 'You asked about' : ASKING_WORDS[claim.listingType].asks}{' '}
        <Text strong variant="callout">
          {claim.listingTitle}
        </Text>
        <Text variant="note" tone="faint">{` · ${timeAgo(claim.createdAt).replaceAll(' ', '\u00a0')}`}</Text>
      </Text>
      {claim.message ? (
        <View className="rounded-lg bg-recessed px-3 py-2.5">
          <Text selectable variant="callout">
            {claim.message}
          </Text>
        </View>
      ) : null}
      <View>
        {waiting && (sent ? <SenderButtons claim={claim} /> : <SellerButtons claim={claim} />)}
        {claim.threadId ? (
          <Button
            small
            variant="tinted"
            icon="chatbubble-outline"
            label="Open chat"
            onPress={() => router.push(`/messages/${claim.threadId}`)}
          />
        ) : null}
        <SafetyLinks targetType="claim" targetId={claim.id} userId={other.id} userName={other.displayName} />
      </View>
    </Card>
  );
}

function SellerButtons({ claim: { id } }: { claim: ClaimRequest }) {
  const [approving, declining] = [useApproving(), useDeclining()];
  return (
    <View className="flex-row gap-2">
      <Button
        small
        variant="secondary"
        label="Decline"
        className="flex-1"
        busy={declining.isPending}
        onPress={() => declining.mutate({ params: { id } })}
      />
      <Button
        small
        label="Approve"
        className="flex-1"
        busy={approving.isPending}
        onPress={() => approving.mutate({ params: { id } })}
      />
    </View>
  );
}

function SenderButtons({ claim: { id, listingId } }: { claim: ClaimRequest }) {
  const withdrawing = useWithdrawing();
  return (
    <View className="flex-row gap-2">
      <Button
        small
        variant="secondary"
        label="Withdraw"
        className="flex-1"
        busy={withdrawing.isPending}
        onPress={() => withdrawing.mutate({ params: { id } })}
      />
      <Button
        small
        variant="tinted"
        label="View listing"
        className="flex-1"
        onPress={() => router.push(`/listings/${listingId}`)}
      />
    </View>
  );
}
