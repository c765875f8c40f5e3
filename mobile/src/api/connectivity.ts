import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { API_URL } from '@/config';

// "Online" means that our own server answers. Left alone, netinfo would ping Google.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.status < 500,
  reachabilityShortTimeout: 3000,
  useNativeReachability: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) setOnline(isInternetReachable);
  }),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
  return () => subscription.remove();
});

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
export const useForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
