export function SafetyLinks(_props: {
  targetType: 'listing' | 'market' | 'thread' | 'user';
  targetId: string;
  userId: string;
  userName: string;
}) {
  return null;
}
