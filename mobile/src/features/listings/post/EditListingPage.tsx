import { api, categoryOf, type Listing } from '@market/contract';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { goBack, notify } from '@/lib';
import { uploadPhotos } from '@/features/media';
import {
  askToConfirm,
  Button,
  Callout,
  EmptyView,
  QueryView,
  Screen,
  useLeaveGuard,
  useSchemaForm,
} from '@/ui';
import { listingWrite } from '../reads';
import { changesTo, composedOf, PostRules, returnsToReview, valuesOfListing } from './post-values';
import { PostFields, PostProblems } from './PostFields';

const TITLE = 'Edit listing';

const BACK_TO_REVIEW = {
  title: 'Send it back to review?',
  message: "Neighbors won't see this listing until a moderator approves the change.",
  confirmLabel: 'Save and send',
};

function EditForm({ current }: { current: Listing }) {
  const [listing] = useState(current);
  const { id, status, statusReason, categoryId } = listing;
  const { control, submit, setValue, formState } = useSchemaForm(PostRules, valuesOfListing(listing));
  const allowLeave = useLeaveGuard(formState.isDirty);
  const addPermit = useApiMutation(api.uploadPermit, { invalidates: [api.listPermits] });
  const update = useApiMutation(api.updateListing, listingWrite());

  const save = submit(async (values) => {
    if (status !== 'rejected' && returnsToReview(listing, values) && !(await askToConfirm(BACK_TO_REVIEW)))
      return;
    const { fields, photos, permit } = composedOf(values);
    if (permit) {
      const added = await addPermit.mutateAsync({
        file: permit.file,
        form: { categoryId: fields.categoryId, expiresOn: permit.expiresOn ?? '' },
      });
      fields.permitIds = [...(fields.permitIds ?? []), added.id];
      // Should the save fail, trying again must not upload the permit twice.
      setValue('permitIds', fields.permitIds, { shouldDirty: true });
      setValue('permitFile', null);
    }
    const saved = await update.mutateAsync({
      params: { id },
      body: changesTo(listing, { ...fields, photos: await uploadPhotos(photos) }),
    });
    notify(saved.status === 'pending_review' ? 'Saved and sent for review' : 'Saved');
    allowLeave();
    goBack(`/listings/${id}`);
  });

  return (
    <Screen
      title={TITLE}
      back={`/listings/${id}`}
      footer={
        <>
          <PostProblems control={control} />
          <Button
            label={status === 'rejected' ? 'Save and resubmit' : 'Save changes'}
            busy={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      {status === 'rejected' && (
        <Callout
          tone="danger"
          title="Rejected"
          message={statusReason ?? 'Saving sends it for review again.'}
        />
      )}
      {categoryOf(categoryId).regulated && status !== 'rejected' && status !== 'pending_review' && (
        <Callout
          tone="warning"
          message="Changing the text, unit, photos, category or permit returns this listing to review. Price and quantity change at once."
        />
      )}
      <PostFields control={control} />
    </Screen>
  );
}

export function EditListingPage({ id }: { id: string }) {
  const query = useApiQuery(api.getListing, { params: { id } });
  const accountId = useAccount().id;
  if (query.data?.ownerId === accountId) return <EditForm current={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={query}>
        {() => <EmptyView icon="lock-closed-outline" title="Only its owner can edit this listing" />}
      </QueryView>
    </Screen>
  );
}
