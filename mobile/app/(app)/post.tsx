import { useLocalSearchParams } from 'expo-router';
import { PostPage } from '@/features/listings';
import { submitPost, usePostToFix } from '@/features/outbox';

export default function Post() {
  const { fix, ...link } = useLocalSearchParams<{ fix?: string }>();
  const refused = usePostToFix(fix);
  if (refused === undefined) return null;
  return (
    <PostPage link={link} refused={refused} send={(post) => submitPost(post, refused ? fix : undefined)} />
  );
}
