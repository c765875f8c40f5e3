import { api, type Listing } from '@market/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiMutation, useApiQuery } from '@/api';
import { Button, FormProblem, Icon, Sheet, Text, TextField, useSchemaForm } from '@/ui';
import { useWithdrawing } from '../hooks';
import { ASKING_WORDS, CLAIM_READS } from '../wording';

export function ClaimAction({ listing }: { listing: Listing }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ClaimButtons listing={listing} onAsk={() => setAsking(true)} />
      {asking && <AskingSheet listing={listing} onClose={() => setAsking(false)} />}
    </>
  );
}

function ClaimButtons({ listing, onAsk }: { listing: Listing; onAsk: () => void }) {
  const latest = useApiQuery(api.listSentClaims, { query: { listingId: listing.id } }).data?.items[0];
  const withdrawing = useWithdrawing();

  if (latest?.status === 'pending') {
    return (
      <View className="w-full flex-row items-center gap-2">
        <Icon name="time-outline" size={20} tone="warning" />
        <Text variant="callout" className="flex-1">
          Waiting for {listing.owner.displayName} to answer
        </Text>
        <Button
          small
          variant="secondary"
          label="Withdraw"
          busy={withdrawing.isPending}
          onPress={() => withdrawing.mutate({ params: { id: latest.id } })}
        />
      </View>
    );
  }

  const threadId = latest?.threadId;
  const active = listing.status === 'active';
  if (!threadId && !active) return null;
  // A lone button shares its line with Order.
  return (
    <View className={`flex-row gap-2 ${threadId ? 'w-full' : 'min-w-[40%] grow'}`}>
      {active && (
        <Button
          className="flex-1"
          variant={threadId || listing.type === 'sell' ? 'secondary' : 'primary'}
          label={threadId ? 'Ask again' : ASKING_WORDS[listing.type].action}
          onPress={onAsk}
        />
      )}
      {threadId ? (
        <Button
          className="flex-1"
          variant="tinted"
          label="Open chat"
          onPress={() => router.push(`/messages/${threadId}`)}
        />
      ) : null}
    </View>
  );
}

function AskingSheet({ listing, onClose }: { listing: Listing; onClose: () => void }) {
  const { action, send, example } = ASKING_WORDS[listing.type];
  const { control, submit, formState } = useSchemaForm(api.createClaim.body, { message: '' });
  const claiming = useApiMutation(api.createClaim, {
    invalidates: CLAIM_READS,
    success: `Sent to ${listing.owner.displayName}`,
  });
  const ask = submit(async (body) => {
    await claiming.mutateAsync({ params: { id: listing.id }, body });
    onClose();
  });

  return (
    <Sheet
      open
      title={action}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormProblem control={control} />
          <Button label={send} busy={formState.isSubmitting} onPress={ask} />
        </>
      }
    >
      <View className="gap-0.5">
        <Text strong>{listing.title}</Text>
        <Text variant="callout" tone="second">
          If {listing.owner.displayName} approves, a private chat opens to arrange pickup.
        </Text>
      </View>
      <TextField
        multiline
        control={control}
        name="message"
        label="Message (optional)"
        placeholder={example}
      />
    </Sheet>
  );
}
