import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { countOf } from '@/lib';
import { Button, IconButton, Screen } from '@/ui';
import { NewSpotSheet } from '@/features/listings';
import { usePosts } from '@/features/outbox';
import { useBatchActions } from '../actions';
import { isEditable, phaseOf } from '../card';
import { useCards } from '../cards';
import { useAddPhotos, useCatalogue, useOtherDevicesWork, usePublishing } from '../hooks';
import { earlierLookAlike } from '../merge-rules';
import { useScrollToNew } from '../use-scroll-to-new';
import { BatchBar } from './BatchBar';
import { BatchCard } from './BatchCard';
import { Invitation } from './Invitation';

const CARDS_AT_ONCE = 60;

interface Props {
  /** Shown below the cards. */
  conversation: ReactNode;
  /** Changes when the conversation grows, which scrolls to its end. Zero while it is empty. */
  conversationLength: number;
  composer: (photoButtons: ReactNode) => ReactNode;
}

export function AskPage({ conversation, conversationLength, composer }: Props) {
  useOtherDevicesWork();
  useCatalogue();
  const { tick } = useBatchActions();
  const { publish, spotSheet } = usePublishing();
  const [all, posts] = [useCards(), usePosts()];
  const [limit, setLimit] = useState(CARDS_AT_ONCE);
  const cards = all.slice(-limit).map((card) => {
    const post = posts.find(({ id }) => id === card.postId);
    return { card, post, phase: phaseOf(card, post), lookAlike: earlierLookAlike(card, all) };
  });
  const ticked = cards
    .filter(({ card, phase }) => card.ticked && isEditable(phase))
    .map(({ card }) => card.id);

  const { scroller, onContentSizeChange, onCardsLayout, showNewCards } = useScrollToNew(conversationLength);
  const addPhotos = useAddPhotos(() => showNewCards(cards.length > 0));

  const photoButtons = (
    <View className="-ml-2 -mr-1 flex-row">
      <IconButton
        icon="camera-outline"
        label="Take a photo"
        tone="action"
        onPress={() => addPhotos('camera')}
      />
      <IconButton
        icon="images-outline"
        label="Add photos"
        tone="action"
        onPress={() => addPhotos('library')}
      />
    </View>
  );

  const footer = (
    <>
      {ticked.length > 0 && (
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label="Deselect"
            onPress={() => ticked.forEach((id) => tick(id, false))}
          />
          <Button
            label={`Publish ${countOf(ticked.length, 'listing')}`}
            className="flex-1"
            onPress={() => publish(ticked)}
          />
        </View>
      )}
      <View className={ticked.length > 0 ? 'hidden' : ''}>{composer(photoButtons)}</View>
    </>
  );

  return (
    <Screen title="Ask AI" scroll={false} footer={footer}>
      {cards.length > 0 && <BatchBar cards={cards} />}
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-4 pb-4 pt-1"
        onContentSizeChange={onContentSizeChange}
      >
        <View className="gap-3" onLayout={onCardsLayout}>
          {cards.length === 0 && <Invitation onAdd={addPhotos} />}
          {all.length > limit && (
            <Button
              small
              variant="plain"
              label="Show older drafts"
              onPress={() => setLimit(limit + CARDS_AT_ONCE)}
            />
          )}
          {cards.map(({ card, post, lookAlike }) => (
            <BatchCard key={card.id} {...{ card, post, lookAlike }} onPublish={publish} />
          ))}
        </View>
        {conversation}
      </ScrollView>
      <NewSpotSheet {...spotSheet} />
    </Screen>
  );
}
