import { router, type Href } from 'expo-router';

/** A screen opened by a link has nothing behind it, so it names where Back leads. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
