import type { Point } from '@market/contract';
import * as Location from 'expo-location';

// On the web, expo-location otherwise takes the browser's last position, however old.
const FRESH_FIX = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };

async function currentPoint(): Promise<Point> {
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for the device's location, or rejects with a message fit to show. */
export async function askForLocation(): Promise<Point> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted)
    throw new Error("Location is turned off for this app. You can allow it in your device's settings.");
  return currentPoint().catch(() => {
    throw new Error("Your device couldn't find its location. Try again in a moment.");
  });
}

/** The device's location if it is already allowed. Never prompts. */
export const locationIfAllowed = (): Promise<Point | null> =>
  Location.getForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? currentPoint() : null))
    .catch(() => null);
