import { FollowingFeed } from '@/features/following';
import { BrowsePage } from '@/features/listings';

export default function Browse() {
  return <BrowsePage following={<FollowingFeed />} />;
}
