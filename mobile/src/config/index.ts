import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web build is served by its own server. A phone build is told where that is. */
export const SERVER_URL =
  Platform.OS === 'web'
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, '');

export const API_URL = `${SERVER_URL}/api`;

/** On Android, react-native-maps crashes without the operator's Maps key. */
export const CAN_SHOW_MAP =
  Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);
