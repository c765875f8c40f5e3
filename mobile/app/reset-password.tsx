import { useLocalSearchParams } from 'expo-router';
import { NewPasswordPage } from '@/features/accounts';

export default function ResetPassword() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <NewPasswordPage key={token} token={token} />;
}
