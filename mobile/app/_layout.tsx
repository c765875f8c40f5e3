import '../global.css';
import { Stack } from 'expo-router';
import { AppFrame } from '@/ui';

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
