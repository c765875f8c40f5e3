import { api, LISTING_LIMITS, type Listing, type ListingStatus } from '@market/contract';
import { differenceInHours } from 'date-fns';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import { goBack, showDay } from '@/lib';
import {
  askToConfirm,
  Button,
  Callout,
  FormProblem,
  IconButton,
  NumberField,
  Row,
  RowGroup,
  Sheet,
  useSchemaForm,
} from '@/ui';
import { LISTING_READS, listingWrite } from '../reads';
import { STATUS_WORDS } from '../wording';

const MEANINGS: Partial<Record<ListingStatus, string>> = {
  pending_review: 'Only you can see it until a moderator approves it.',
  sold_out: 'It is hidden from Browse until you restock it.',
  expired: `It is hidden from Browse. Renew it for another ${LISTING_LIMITS.lifeDays} days.`,
  rejected: 'You can edit it and send it for review again.',
  removed: 'Neighbors can no longer see it.',
};

export function useExpiresSoon({ status, expiresAt }: Listing) {
  const [now] = useState(Date.now);
  return (
    status === 'active' && differenceInHours(expiresAt ?? now, now) < LISTING_LIMITS.expiringSoonDays * 24
  );
}

export function StatusNote({ listing, children }: { listing: Listing; children: ReactNode }) {
  const { status, statusReason, expiresAt } = listing;
  const soon = useExpiresSoon(listing);
  if (status === 'active') {
    return (
      <Callout
        tone={soon ? 'warning' : 'success'}
        title={soon ? 'Expiring soon' : 'Active'}
        message={`Neighbors can see it${expiresAt ? ` until ${showDay(expiresAt)}` : ''}.`}
      />
    );
  }
  const { label, tone } = STATUS_WORDS[status];
  return (
    <View className="gap-2">
      <Callout
        tone={tone}
        title={label}
        message={[statusReason, MEANINGS[status]].filter(Boolean).join('\n')}
      />
      {children}
    </View>
  );
}

function RestockSheet({ listing, onClose }: { listing: Listing; onClose: () => void }) {
  const restock = useApiMutation(api.updateListing, listingWrite('Back in stock'));
  const { control, submit, formState } = useSchemaForm(
    api.updateListing.body
      .pick({ quantity: true })
      .refine(({ quantity }) => quantity !== 0, { path: ['quantity'], error: 'Enter at least 1' }),
    { quantity: null },
  );
  const save = submit(async ({ quantity }) => {
    await restock.mutateAsync({ params: { id: listing.id }, body: { status: 'active', quantity } });
    onClose();
  });
  return (
    <Sheet
      open
      title="Restock"
      onClose={onClose}
      footer={<Button label="Put back on offer" busy={formState.isSubmitting} onPress={save} />}
    >
      <NumberField
        control={control}
        name="quantity"
        label="Quantity"
        hint="Leave it empty if you don't count stock."
      />
      <FormProblem control={control} />
    </Sheet>
  );
}

/** `compact` is for a row in a list, where there is no page to hold Renew and Delete. */
export function OwnerBar({ listing, compact }: { listing: Listing; compact?: boolean }) {
  const { id, status, type, title } = listing;
  const [restocking, setRestocking] = useState(false);
  const sellOut = useApiMutation(api.updateListing, listingWrite('Taken off offer'));
  const renew = useApiMutation(api.renewListing, listingWrite('Renewed'));
  const confirmDelete = useDeleteAfterAsking(id);
  const renews = useExpiresSoon(listing) && compact;
  const main = { small: compact, variant: compact ? 'tinted' : 'primary', className: 'shrink grow' } as const;
  return (
    <View className="shrink grow flex-row gap-2">
      {status !== 'removed' && (
        <Button
          small={compact}
          variant="secondary"
          icon={compact ? undefined : 'create-outline'}
          label={status === 'rejected' ? 'Edit and resubmit' : 'Edit'}
          className="grow"
          onPress={() => router.push(`/listings/${id}/edit`)}
        />
      )}
      {status === 'active' && (
        <Button
          {...main}
          label={type === 'sell' ? 'Mark sold out' : 'Mark as gone'}
          busy={sellOut.isPending}
          onPress={() => sellOut.mutate({ params: { id }, body: { status: 'sold_out' } })}
        />
      )}
      {status === 'sold_out' && <Button {...main} label="Restock" onPress={() => setRestocking(true)} />}
      {(status === 'expired' || renews) && (
        <Button
          {...main}
          className="grow"
          label="Renew"
          busy={renew.isPending}
          onPress={() => renew.mutate({ params: { id } })}
        />
      )}
      {compact && (
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={`Delete ${title}`}
          className="ml-auto"
          onPress={confirmDelete}
        />
      )}
      {restocking && <RestockSheet listing={listing} onClose={() => setRestocking(false)} />}
    </View>
  );
}

function useDeleteAfterAsking(id: string, onSuccess?: () => void) {
  const remove = useApiMutation(api.deleteListing, {
    success: 'Listing deleted',
    invalidates: LISTING_READS,
    onSuccess,
  });
  return async () => {
    const question = {
      title: 'Delete this listing?',
      message: 'Open requests for it will end. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await askToConfirm(question)) remove.mutate({ params: { id } });
  };
}

export function OwnerRows({ listing: { id, status } }: { listing: Listing }) {
  const renew = useApiMutation(api.renewListing, listingWrite('Renewed'));
  const confirmDelete = useDeleteAfterAsking(id, () => goBack('/market'));

  return (
    <RowGroup>
      {status === 'active' && (
        <Row
          icon="refresh-outline"
          label={`Renew for ${LISTING_LIMITS.lifeDays} days`}
          onPress={() => renew.mutate({ params: { id } })}
        />
      )}
      <Row destructive icon="trash-outline" label="Delete listing" onPress={confirmDelete} />
    </RowGroup>
  );
}
