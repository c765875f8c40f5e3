import type { OwnMarket } from '@market/contract';
import { Callout } from '@/ui';

const NOTES = {
  pending: [
    'warning',
    'Your new wording is waiting for review',
    'Neighbors see the earlier wording until then.',
  ],
  rejected: [
    'danger',
    'Your new wording was not approved',
    'Neighbors see the earlier wording. You can edit it again.',
  ],
  removed: [
    'danger',
    'A moderator removed your name, cover and story',
    'New ones will be reviewed before they show.',
  ],
} as const;

export function ReviewNote({ market: { review } }: { market: OwnMarket }) {
  if (!review) return null;
  const [tone, title, meaning] = NOTES[review.status];
  return <Callout tone={tone} title={title} message={`${review.reason}\n${meaning}`} />;
}
