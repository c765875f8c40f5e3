import { router } from 'expo-router';
import { View } from 'react-native';
import { useOnline } from '@/api';
import { useAccount } from '@/auth';
import { askToConfirm, Button, Card, IconButton, Section, Tag, Text } from '@/ui';
import { priceText } from '@/features/listings';
import { removePost, requeuePost, usePosts } from '../posts';
import type { Post } from '../queue';

function consequenceOfRemoving({ unanswered, draftId }: Post) {
  if (unanswered)
    return 'It may already have reached the server. If so, you will find it among your listings.';
  return draftId ? 'It goes back to being a draft in Ask AI.' : 'Its words and photos will be lost.';
}

function WaitingPost({ post }: { post: Post }) {
  const accountId = useAccount().id;
  const online = useOnline();
  const { id, fields, reason, draftId } = post;
  const parked = post.state === 'parked';
  const progress = !online ? 'Waiting for a connection' : reason ? 'Trying again shortly' : 'Sending…';

  async function remove() {
    const question = { title: `Don't post “${fields.title}”?`, message: consequenceOfRemoving(post) };
    if (await askToConfirm({ ...question, confirmLabel: "Don't post", destructive: true }))
      removePost(accountId, id);
  }

  return (
    <Card role="group" aria-label={fields.title} className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Tag label={parked ? 'Needs fixing' : 'Queued'} tone={parked ? 'danger' : 'neutral'} />
          <Text strong>
            {fields.title} <Text tone="second">· {priceText(fields)}</Text>
          </Text>
          <Text variant="note" tone={parked ? 'danger' : 'second'}>
            {parked ? reason : progress}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          tone="second"
          label={`Don't post ${fields.title}`}
          onPress={remove}
        />
      </View>
      {parked && (
        <View className="flex-row gap-2">
          {/* A card may have been edited since, so it is published again from there. */}
          {!draftId && (
            <Button
              small
              variant="secondary"
              label="Try again"
              className="flex-1"
              onPress={() => requeuePost(accountId, id)}
            />
          )}
          <Button
            small
            label="Fix"
            className="flex-1"
            onPress={() => router.navigate(draftId ? '/ask' : `/post?fix=${id}`)}
          />
        </View>
      )}
    </Card>
  );
}

export function OutboxSummary() {
  const waiting = usePosts().filter(({ state }) => state !== 'sent');
  if (waiting.length === 0) return null;
  return (
    <Section title="Waiting to post">
      {waiting.map((post) => (
        <WaitingPost key={post.id} post={post} />
      ))}
    </Section>
  );
}
