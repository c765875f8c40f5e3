import { api, type StaffListing } from '@market/contract';
import { router } from 'expo-router';
import { useApiMutation } from '@/api';
import { STATUS_WORDS } from '@/features/listings';
import { Button, Row, RowGroup } from '@/ui';
import { STAFF_READS } from '../reads';
import { caseHref } from './shift';

export const useOpenCase = () =>
  useApiMutation(api.openCase, {
    invalidates: STAFF_READS,
    onSuccess: ({ id }) => router.push(caseHref(id)),
  });

export function StaffListings({ listings }: { listings: StaffListing[] }) {
  const openCase = useOpenCase();
  if (listings.length === 0) return null;
  return (
    <RowGroup title="Listings">
      {listings.map(({ id, title, status, area, owner }) => (
        <Row
          key={id}
          label={title}
          detail={`${STATUS_WORDS[status].label} · ${owner.displayName} · ${area}`}
          href={`/listings/${id}`}
          trailing={
            <Button
              small
              variant="secondary"
              label="Open case"
              aria-label={`Open case on ${title}`}
              disabled={openCase.isPending}
              onPress={() => openCase.mutate({ body: { targetType: 'listing', targetId: id } })}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
