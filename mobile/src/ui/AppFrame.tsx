import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CacheProvider } from '@/api';
import { ColorScope, shadows, usePalette, useScheme } from '@/theme';
import { ConfirmHost } from './confirm';
import { Icon } from './Icon';
import { FILL } from './Overlay';
import { HEADER_HEIGHT } from './Screen';
import { Text } from './Text';
import { TopStrips } from './TopStrips';

void SplashScreen.preventAutoHideAsync();

function Notice({ message: { message, description, type } }: MessageComponentProps) {
  const [icon, tone] =
    type === 'danger'
      ? (['alert-circle', 'danger'] as const)
      : type === 'success'
        ? (['checkmark-circle', 'success'] as const)
        : (['notifications', 'action'] as const);
  return (
    <View className="items-center px-4">
      <View
        role="alert"
        className="w-full max-w-md flex-row items-center gap-3 rounded-lg border border-line-strong bg-card p-3"
        style={shadows.dock}
      >
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          <Text strong variant="callout">
            {message}
          </Text>
          {description ? (
            <Text variant="note" tone="second" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

/** Notices hang below the screen's header, so Back, Report and Block stay in reach. */
function Notices({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1">
      {children}
      <FlashMessage position={{ top: top + HEADER_HEIGHT, left: 0, right: 0 }} MessageComponent={Notice} />
    </View>
  );
}

/** Everything around the navigator: the cache, fonts, colors, the keyboard, the offline strip, notices and dialogs. */
export function AppFrame({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts({
    DMSans_400Regular,
    DMSans_600SemiBold,
    DMSans_700Bold,
    ...Ionicons.font,
  });
  const ready = fontsLoaded || fontError !== null;
  const dark = useScheme() === 'dark';
  const { page } = usePalette();
  const base = dark ? DarkTheme : DefaultTheme;

  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={FILL}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
        <ColorScope>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <KeyboardAvoidingView behavior="padding" style={FILL}>
            <CacheProvider>
              <TopStrips>
                <Notices>{children}</Notices>
              </TopStrips>
            </CacheProvider>
          </KeyboardAvoidingView>
          <ConfirmHost />
        </ColorScope>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
