import { api, type Listing, type ListingType } from '@market/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { invalidate, setCached, useApiQuery, useOnline } from '@/api';
import { useAccount } from '@/auth';
import { notify } from '@/lib';
import { finishUploads, uploadPhotos } from '@/features/media';
import { Button, Callout, Screen, useLeaveGuard, useSchemaForm } from '@/ui';
import { LISTING_READS } from '../reads';
import { TYPE_WORDS } from '../wording';
import {
  BLANK_POST,
  composedOf,
  PostRules,
  valuesOfComposed,
  valuesOfLink,
  type ComposedPost,
  type PostValues,
} from './post-values';
import { AddressWarning, PostFields, PostProblems } from './PostFields';
import { ReviewStep, StepBar, STEPS, TypeStep, type Step } from './steps';
import { forgetUnfinishedPost, keepUnfinishedPost, unfinishedPostOf } from './unfinished-post';

const UPLOAD_PATIENCE_MS = 8000;

interface Props {
  /** The link's query, which may fill in some fields. */
  link: Record<string, string | string[] | undefined>;
  /** A post that the server refused, to mend. */
  refused?: (ComposedPost & { reason?: string | null }) | null;
  /** Gives the listing, or null when the post was queued. */
  send: (post: ComposedPost) => Promise<Listing | null>;
}

function firstValues(accountId: string, { link, refused }: Props) {
  const given = refused ? valuesOfComposed(refused) : valuesOfLink(link);
  const fresh = Object.keys(given).length === 0;
  const unfinished = fresh ? unfinishedPostOf(accountId) : null;
  return {
    values: { ...BLANK_POST, ...given, ...unfinished } as Partial<PostValues>,
    fresh,
    resumed: Boolean(unfinished),
  };
}

export function PostPage(props: Props) {
  const accountId = useAccount().id;
  const online = useOnline();
  const [first] = useState(() => firstValues(accountId, props));
  const form = useSchemaForm(PostRules, first.values);
  const { control, formState } = form;
  const [step, setStep] = useState<Step>(first.values.type ? 'Details' : 'Type');
  const [reviewed, setReviewed] = useState<PostValues>();
  const spots = useApiQuery(api.listSpots).data?.items;

  const values = useWatch({ control }) as PostValues;
  const written = Boolean(
    values.title || values.description || values.photos.length || values.priceCents || values.plotTerms,
  );
  // A post that a link filled in must not replace the one left unfinished.
  const forget = () => first.fresh && forgetUnfinishedPost(accountId);
  const allowLeave = useLeaveGuard(written && !props.refused, forget);

  const keep = useEffectEvent(() =>
    written && first.fresh ? keepUnfinishedPost(accountId, form.getValues()) : forget(),
  );
  useEffect(() => void keep(), [values]);

  // Photos go up while the rest is typed. One that fails here is sent again with the post.
  const photos = useWatch({ control, name: 'photos' });
  useEffect(() => {
    let open = true;
    if (online)
      uploadPhotos(photos).then(
        () => open && keep(),
        () => {},
      );
    return () => void (open = false);
  }, [photos, online]);

  function chooseType(type: ListingType) {
    form.setValue('type', type);
    if (type === 'plot' && !values.categoryId) form.setValue('categoryId', 'garden-space');
    form.clearErrors();
    setStep('Details');
  }

  async function review() {
    const spotless = spots?.length === 0;
    await form.submit((valid) => {
      if (spotless) return;
      setReviewed(valid);
      setStep('Review');
    })();
    if (spotless) form.setError('pickupSpotId', { message: 'Add a pickup spot first' });
  }

  const publish = form.submit(async (valid) => {
    const sent = online ? await finishUploads(valid.photos, UPLOAD_PATIENCE_MS) : valid.photos;
    const listing = await props.send(composedOf({ ...valid, photos: sent })).catch((problem) => {
      setStep('Details');
      throw problem;
    });
    forget();
    allowLeave();
    if (!listing) return router.dismissTo('/market');
    setCached(api.getListing, { params: { id: listing.id } }, listing);
    void invalidate(...LISTING_READS, api.listPermits);
    notify(listing.status === 'pending_review' ? 'Sent for review' : 'Published');
    router.replace(`/listings/${listing.id}`);
  });

  const position = STEPS.indexOf(step);
  const footer = step !== 'Type' && (
    <>
      <PostProblems control={control} />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label="Previous"
          className="flex-1"
          disabled={formState.isSubmitting}
          onPress={() => setStep(STEPS[position - 1] ?? 'Type')}
        />
        {step === 'Details' ? (
          <Button label="Review" className="flex-[1.6]" onPress={review} />
        ) : (
          <Button label="Publish" className="flex-[1.6]" busy={formState.isSubmitting} onPress={publish} />
        )}
      </View>
    </>
  );

  return (
    <Screen
      key={step}
      title={step === 'Type' ? 'Post' : TYPE_WORDS[values.type].action}
      subtitle={`Step ${position + 1} of ${STEPS.length} · ${step}`}
      footer={footer}
    >
      <StepBar step={step} />
      {step === 'Type' && <TypeStep onChoose={chooseType} offerAi={!written} />}
      {step === 'Details' && (
        <>
          {props.refused?.reason ? (
            <Callout tone="danger" title="This post was not accepted" message={props.refused.reason} />
          ) : null}
          {first.resumed && <Callout tone="neutral" message="This is the post that you left unfinished." />}
          <PostFields control={control} />
        </>
      )}
      {step === 'Review' && reviewed && (
        <>
          <AddressWarning control={control} />
          <ReviewStep values={reviewed} />
          {!online && (
            <Callout
              tone="neutral"
              message="You're offline, so it will wait on this device and post itself later."
            />
          )}
        </>
      )}
    </Screen>
  );
}
