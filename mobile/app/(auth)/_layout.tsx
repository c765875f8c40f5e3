import { Stack } from 'expo-router';
import { SignedOutOnly } from '@/auth';

export default function SignedOutLayout() {
  return (
    <SignedOutOnly>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedOutOnly>
  );
}
