import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { SERVER_URL } from '@/config';
import { notify } from './notices';

/** Opens the phone's share sheet with a link to one of the app's screens. A browser copies the link. */
export async function shareLink(title: string, path: string) {
  const url = `${SERVER_URL}${path}`;
  if (Platform.OS !== 'web') await Share.share({ message: `${title} ${url}` });
  else if (await setStringAsync(url)) notify('Link copied');
}
