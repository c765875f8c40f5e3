import { api, type Listing, type ListingStatus } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useApiQuery } from '@/api';
import { Button, Icon, Tag, Text, Touchable, type Tint } from '@/ui';
import { priceText, STATUS_WORDS } from '@/features/listings';
import type { Post } from '@/features/outbox';
import { useBatchActions } from '../actions';
import type { DraftCard } from '../card';
import { postFrom, shownOn } from '../shown';
import { CardPicture } from './CardPicture';

const OUTCOMES: Record<ListingStatus, { label: string; tone: Tint }> = {
  ...STATUS_WORDS,
  active: { label: 'Live', tone: 'success' },
  pending_review: { label: 'In review', tone: 'warning' },
  rejected: { label: 'Needs fixing', tone: 'danger' },
};

function Summary({
  card,
  title,
  note,
  ...tag
}: {
  card: DraftCard;
  title: string;
  note?: string | null;
  label: string;
  tone?: Tint;
}) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <CardPicture card={card} className="h-12 w-12" />
      <View className="flex-1 gap-0.5">
        <Text strong variant="callout" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Tag {...tag} />
          <Text variant="note" tone="second" className="shrink">
            {note}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function DiscardedCard({ card }: { card: DraftCard }) {
  const { move } = useBatchActions();
  return (
    <View className="flex-row items-center">
      <Summary card={card} title={shownOn(card).fullTitle || 'Photo'} label="Discarded" />
      <Button small variant="plain" label="Undo" onPress={() => move(card.id, { kind: 'undo' })} />
    </View>
  );
}

export function QueuedCard({ card, post }: { card: DraftCard; post: Post | undefined }) {
  const { takeBack } = useBatchActions();
  const fields = post?.fields ?? postFrom(card).content?.fields;
  return (
    <View className="flex-row items-center">
      <Summary
        card={card}
        title={shownOn(card).fullTitle}
        label="Queued"
        note={fields && priceText(fields)}
      />
      {!post?.unanswered && (
        <Button small variant="plain" label="Take back" onPress={() => takeBack(card.id)} />
      )}
    </View>
  );
}

export function SentCard({ card, sent }: { card: DraftCard; sent: Listing }) {
  const followed = useApiQuery(
    api.getListing,
    { params: { id: sent.id } },
    { enabled: sent.status === 'pending_review' },
  );
  const listing = followed.data && followed.data.version >= sent.version ? followed.data : sent;
  return (
    <Touchable
      role="link"
      shrink={1}
      onPress={() => router.push(`/listings/${sent.id}`)}
      className="flex-row items-center"
    >
      <Summary
        card={card}
        title={listing.title}
        {...OUTCOMES[listing.status]}
        note={listing.status === 'rejected' ? listing.statusReason : priceText(listing)}
      />
      <Icon name="chevron-forward" size={17} tone="faint" />
    </Touchable>
  );
}
