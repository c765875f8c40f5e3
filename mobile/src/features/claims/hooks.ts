import { api, type ClaimRequest } from '@market/contract';
import { router } from 'expo-router';
import { callApi, invalidate, notifyProblem, useApiMutation } from '@/api';
import { LISTING_READS } from '@/features/listings';
import { notify } from '@/lib';
import { askToConfirm } from '@/ui';
import { CLAIM_READS } from './wording';

/** A refusal means that the request went another way, so it is read again then too. */
const refreshing = { invalidates: CLAIM_READS, onError: () => void invalidate(...CLAIM_READS) };

async function offerToClose({ listingId, listingTitle }: ClaimRequest) {
  const close = await askToConfirm({
    title: 'Approved. Close the listing?',
    message: `Closing “${listingTitle}” takes it out of Browse and tells anyone else who is waiting. You can reopen it from My Market.`,
    confirmLabel: 'Close listing',
    cancelLabel: 'Keep it listed',
  });
  if (!close) return;
  await callApi(api.updateListing, { params: { id: listingId }, body: { status: 'sold_out' } });
  notify('Listing closed');
  void invalidate(...LISTING_READS, ...CLAIM_READS);
}

export const useApproving = () =>
  useApiMutation(api.approveClaim, {
    ...refreshing,
    onSuccess: (claim) =>
      void offerToClose(claim)
        .catch(notifyProblem)
        .then(() => router.push(`/messages/${claim.threadId}`)),
  });

export const useDeclining = () =>
  useApiMutation(api.declineClaim, { ...refreshing, success: 'Request declined' });
export const useWithdrawing = () =>
  useApiMutation(api.withdrawClaim, { ...refreshing, success: 'Request withdrawn' });
