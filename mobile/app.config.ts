import type { ExpoConfig } from 'expo/config';

const androidMapsKey = process.env.ANDROID_MAPS_KEY;
const appId = process.env.APP_ID ?? 'org.example.neighborhood';
const server = process.env.EXPO_PUBLIC_SERVER_URL;
const linkHost = server?.startsWith('https://') ? new URL(server).hostname : undefined;
const LINKED_PATHS = ['/listings', '/markets', '/reset-password'];

export default {
  name: 'Neighborhood',
  slug: 'neighborhood-marketplace',
  version: '1.0.0',
  scheme: 'neighborhood',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png', name: 'Neighborhood Marketplace' },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-status-bar',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F1F2F6',
        dark: { backgroundColor: '#0A0A0A' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of what you want to list. Location data is removed before upload.',
        cameraPermission: 'Photograph what you want to list. Location data is removed before upload.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sorts listings by distance and places your pickup spot. Neighbors see only an approximate area.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
} satisfies ExpoConfig;
