import { api } from '@market/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { callApi } from '@/api';
import { startSession, wantedHref } from '@/auth';
import { Button, Callout, FormProblem, TextField, useSchemaForm } from '@/ui';
import { AccountFrame } from './AccountFrame';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from './inputs';

/** What a shared link or a printed sign leads to, by the first word of its path. */
const SHARED_THINGS: Record<string, string> = { markets: 'Market', listings: 'listing', drops: 'Drop' };

export function SignInPage() {
  const shared = SHARED_THINGS[wantedHref().split('/')[1] ?? ''];
  const { control, submit, setFocus, formState } = useSchemaForm(api.signIn.body, {
    email: '',
    password: '',
  });
  const signIn = submit(async (body) => startSession(await callApi(api.signIn, { body })));

  return (
    <AccountFrame
      title="Neighborhood"
      subtitle="Homegrown, home-baked and handmade goods from the people near you."
    >
      {shared ? (
        <View className="mb-3">
          <Callout icon="link" message={`Sign in, or create a free account, to see this ${shared}.`} />
        </View>
      ) : null}
      <TextField
        control={control}
        name="email"
        {...EMAIL_INPUT}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_INPUT}
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <FormProblem control={control} />
      <Button label="Sign in" busy={formState.isSubmitting} onPress={signIn} />
      <Button
        small
        role="link"
        variant="plain"
        label="Forgot your password?"
        onPress={() => router.push('/forgot-password')}
      />
      <Button
        role="link"
        variant="secondary"
        label="Create an account"
        className="mt-4"
        onPress={() => router.push('/sign-up')}
      />
    </AccountFrame>
  );
}
