import { Stack } from 'expo-router';
import { StaffConsole } from '@/features/moderation';

export default function StaffLayout() {
  return (
    <StaffConsole>
      <Stack screenOptions={{ headerShown: false }} />
    </StaffConsole>
  );
}
