import { api } from '@market/contract';
import { router } from 'expo-router';
import { callApi, useApiMutation } from '@/api';
import { startSession } from '@/auth';
import { goBack, notify } from '@/lib';
import { Button, Callout, Card, FormProblem, Screen, Text, TextField, useSchemaForm } from '@/ui';
import { AccountFrame } from './AccountFrame';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from './inputs';

export function RequestResetPage() {
  const { control, submit, formState } = useSchemaForm(api.requestPasswordReset.body, { email: '' });
  const request = useApiMutation(api.requestPasswordReset);
  const send = submit((body) => request.mutateAsync({ body }));
  return (
    <AccountFrame title="Forgot password" subtitle="We'll email you a link to choose a new one.">
      <TextField control={control} name="email" {...EMAIL_INPUT} onSubmitEditing={send} />
      {request.isSuccess && (
        <Callout
          tone="success"
          title="Check your email"
          message={`If ${request.variables?.body.email} has an account, a link is on its way. It works for an hour.`}
        />
      )}
      <FormProblem control={control} />
      <Button label="Email me a link" busy={formState.isSubmitting} onPress={send} />
      <Button role="link" variant="plain" label="Back to sign in" onPress={() => goBack('/sign-in')} />
    </AccountFrame>
  );
}

export function NewPasswordPage({ token }: { token: string }) {
  const { control, submit, formState } = useSchemaForm(api.resetPassword.body, { token, password: '' });
  const save = submit(async (body) => {
    startSession(await callApi(api.resetPassword, { body }));
    notify('Password changed');
    router.replace('/');
  });
  return (
    <AccountFrame title="New password" subtitle="Choosing one signs you out everywhere else.">
      <TextField
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={save}
      />
      <FormProblem control={control} />
      <Button label="Save and sign in" busy={formState.isSubmitting} onPress={save} />
      <Button
        role="link"
        variant="plain"
        label="Ask for a new link"
        onPress={() => router.replace('/forgot-password')}
      />
    </AccountFrame>
  );
}

export function PasswordPage() {
  const { control, submit, formState } = useSchemaForm(api.changePassword.body, {
    currentPassword: '',
    password: '',
  });
  const change = useApiMutation(api.changePassword, {
    success: 'Password changed',
    onSuccess: () => goBack('/settings'),
  });
  const save = submit((body) => change.mutateAsync({ body }));
  return (
    <Screen
      title="Password"
      back="/settings"
      footer={<Button label="Change password" busy={formState.isSubmitting} onPress={save} />}
    >
      <Card className="gap-2">
        <TextField
          control={control}
          name="currentPassword"
          label="Current password"
          {...CURRENT_PASSWORD_INPUT}
        />
        <TextField
          control={control}
          name="password"
          label="New password"
          {...NEW_PASSWORD_INPUT}
          onSubmitEditing={save}
        />
        <Text variant="label" tone="second">
          Your other devices will be signed out.
        </Text>
      </Card>
      <FormProblem control={control} />
    </Screen>
  );
}
