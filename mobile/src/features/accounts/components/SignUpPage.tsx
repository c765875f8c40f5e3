import { api, snapToGrid } from '@market/contract';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { callApi, notifyProblem } from '@/api';
import { startSession } from '@/auth';
import { askForLocation, goBack } from '@/lib';
import { Button, CheckboxField, FormProblem, TextField, Toggle, useSchemaForm } from '@/ui';
import { AccountFrame } from './AccountFrame';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT, ZIP_INPUT } from './inputs';

export function SignUpPage() {
  const { control, submit, setValue, formState } = useSchemaForm(api.signUp.body, {
    displayName: '',
    email: '',
    password: '',
    zip: '',
    acceptTerms: false,
    location: null,
  });
  const located = Boolean(useWatch({ control, name: 'location' }));
  const signUp = submit(async (body) => startSession(await callApi(api.signUp, { body })));

  async function shareLocation(on: boolean) {
    setValue('location', on ? snapToGrid(await askForLocation()) : null);
  }

  return (
    <AccountFrame title="Join your neighbors" subtitle="Buy, sell, share and trade, for free.">
      <TextField control={control} name="displayName" {...NAME_INPUT} />
      <TextField control={control} name="email" {...EMAIL_INPUT} />
      <TextField control={control} name="password" label="Password" {...NEW_PASSWORD_INPUT} />
      <TextField control={control} name="zip" {...ZIP_INPUT} />

      <Toggle
        label="Use my location"
        detail="Optional. It sorts listings by distance, and is kept only to about half a mile."
        value={located}
        onChange={(on) => shareLocation(on).catch(notifyProblem)}
      />

      <CheckboxField
        control={control}
        name="acceptTerms"
        label="I accept the terms"
        detail="No abuse. Sellers follow their own food laws, and the app is no party to sales."
      />
      <FormProblem control={control} />
      <Button label="Create account" busy={formState.isSubmitting} onPress={signUp} />
      <View className="flex-row flex-wrap justify-center">
        <Button small role="link" variant="plain" label="Terms" onPress={() => router.push('/terms')} />
        <Button small role="link" variant="plain" label="Privacy" onPress={() => router.push('/privacy')} />
        <Button
          small
          role="link"
          variant="plain"
          label="Back to sign in"
          onPress={() => goBack('/sign-in')}
        />
      </View>
    </AccountFrame>
  );
}
