import type { Listing } from '@market/contract';
import { Callout } from '@/ui';
import { Appeal } from './Appeal';
import { useOwnDecisions } from './use-decisions';

function LatestAppeal({ listingId }: { listingId: string }) {
  const standing = useOwnDecisions(listingId).items.find(
    ({ reversedAt, outcome }) => !reversedAt && outcome !== 'warn',
  );
  if (!standing) return null;
  return (
    <>
      {standing.warned && (
        <Callout
          tone="warning"
          message="This came with a warning. More of the same can lead to a suspension."
        />
      )}
      <Appeal decision={standing} />
    </>
  );
}

export function AppealAction({ listing: { id, status } }: { listing: Listing }) {
  return status === 'rejected' || status === 'removed' ? <LatestAppeal listingId={id} /> : null;
}
