import { memo, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Card } from '@/ui';
import type { Post } from '@/features/outbox';
import { isEditable, phaseOf, type DraftCard, type Phase } from '../card';
import { shownOn } from '../shown';
import { CardTools } from './CardTools';
import { DiscardedCard, QueuedCard, SentCard } from './ClosedCard';
import { OpenCard } from './OpenCard';
import { QuickEntryCard } from './QuickEntryCard';
import type { Tool } from './tool';
import { FailedCard, WorkingCard } from './UnreadCard';

/** A card keeps its height this long after Publish or Discard, so that a repeated tap cannot land on the next one. */
const FOLD_DELAY_MS = 700;

const isFolded = (phase: Phase) => phase === 'queued' || phase === 'sent' || phase === 'discarded';

interface Props {
  card: DraftCard;
  post: Post | undefined;
  lookAlike: DraftCard | undefined;
  onPublish: (ids: string[]) => unknown;
}

export const BatchCard = memo(function BatchCard({ card, post, lookAlike, onPublish }: Props) {
  const [tool, onTool] = useState<Tool | null>(null);
  const phase = phaseOf(card, post);
  const [unfolded] = useDebounce(isFolded(phase) ? null : phase, isFolded(phase) ? FOLD_DELAY_MS : 0);
  const folding = isFolded(phase) && unfolded !== null;
  const parts = { card, onTool };

  function face(shownPhase: Phase) {
    if (post?.listing && shownPhase === 'sent') return <SentCard card={card} sent={post.listing} />;
    if (shownPhase === 'discarded') return <DiscardedCard card={card} />;
    if (shownPhase === 'working') return <WorkingCard {...parts} />;
    if (shownPhase === 'failed') return <FailedCard {...parts} />;
    if (shownPhase === 'list') return <QuickEntryCard {...parts} />;
    if (!isEditable(shownPhase)) return <QueuedCard card={card} post={post} />;
    return (
      <OpenCard
        {...parts}
        lookAlike={lookAlike}
        refusal={post?.refusal && post.reason}
        publishing={folding && phase !== 'discarded'}
        onPublish={() => onPublish([card.id])}
      />
    );
  }

  return (
    <Card flush role="article" aria-label={shownOn(card).fullTitle || 'Photo'}>
      <View className={`p-3 ${folding ? 'pointer-events-none opacity-50' : ''}`}>
        {face(folding ? unfolded : phase)}
      </View>
      {!isFolded(phase) && <CardTools tool={tool} {...parts} />}
    </Card>
  );
});
