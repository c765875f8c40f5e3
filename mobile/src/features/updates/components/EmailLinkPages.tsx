import { api } from '@market/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApiMutation } from '@/api';
import { EmptyView, Loading, ProblemView, Screen } from '@/ui';

interface Props {
  endpoint: typeof api.confirmEmail | typeof api.unsubscribeFromEmail;
  title: string;
  message: string;
}

/** Acts on the link's token as soon as it opens, with no sign-in. */
function EmailLinkPage({ endpoint, title, message }: Props) {
  const { token = '-' } = useLocalSearchParams<{ token?: string }>();
  const step = useApiMutation(endpoint, { invalidates: [api.getAlertSettings] });
  const run = () => step.mutateAsync({ params: { token } }).catch(() => undefined);
  const runOnOpening = useEffectEvent(run);
  useEffect(() => void runOnOpening(), [token]);

  const toSettings = { label: 'Open email settings', onPress: () => router.replace('/settings/following') };
  return (
    <Screen title="Email">
      {step.isSuccess ? (
        <EmptyView icon="checkmark-circle-outline" title={title} message={message} action={toSettings} />
      ) : step.error?.retryable ? (
        <ProblemView error={step.error} onRetry={run} />
      ) : step.error ? (
        <EmptyView
          icon="link-outline"
          title="That link didn't work"
          message={step.error.message}
          action={toSettings}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

export const ConfirmEmailPage = () => (
  <EmailLinkPage
    endpoint={api.confirmEmail}
    title="Address confirmed"
    message="Now choose what you would like by email."
  />
);

export const UnsubscribePage = () => (
  <EmailLinkPage
    endpoint={api.unsubscribeFromEmail}
    title="You are unsubscribed"
    message="We will email you no more updates or messages."
  />
);
