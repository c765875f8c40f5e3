export function FollowingFeed() {
  return null;
}
