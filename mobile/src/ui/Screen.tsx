import type { Href } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib';
import { shadows } from '@/theme';
import { IconButton } from './Button';
import { Heading, Text } from './Text';

/** Keeps a phone's layout, centered, in a wide browser. */
export const COLUMN = 'w-full max-w-[640px] self-center';
export const COLUMN_WIDTH = 640;
export const HEADER_HEIGHT = 60;
const DOCK_CLEARANCE = 74;

/** The tab layout gives every tab's header its icons. Null outside the tabs. */
export const TabHeaderIcons = createContext<ReactNode>(null);

export function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}

/** How much of the screen's foot is covered by the home bar and, in a tab, the dock. */
export function useFootClearance() {
  const { bottom } = useSafeAreaInsets();
  const inTab = use(TabHeaderIcons) !== null;
  if (useKeyboardOpen()) return 0;
  return inTab ? DOCK_CLEARANCE + Math.max(bottom - 16, 0) : bottom;
}

/** Pull-to-refresh props that spin for a pull alone, and not for a background refetch. */
export function usePull(refresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

/** The bar pinned at the foot of a screen. In a tab it sits, unfilled, above the dock. */
export function ActionBar({ children }: { children: ReactNode }) {
  const inTab = use(TabHeaderIcons) !== null;
  const paddingBottom = useFootClearance();
  return (
    <View className={inTab ? '' : 'bg-card'} style={[!inTab && shadows.bar, { paddingBottom }]}>
      <View className={`gap-2 px-4 ${inTab ? 'py-2' : 'py-3'} ${COLUMN}`}>{children}</View>
    </View>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened by a link. False shows no Back. */
  back?: Href | false;
  actions?: ReactNode;
  footer?: ReactNode;
  /** False gives an unpadded frame, for content that scrolls itself. */
  scroll?: boolean;
  /** Fills a wide browser. */
  wide?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back = '/',
  actions,
  footer,
  scroll = true,
  wide,
  onRefresh,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();
  const tabIcons = use(TabHeaderIcons);
  const clearance = useFootClearance();
  const pull = usePull(onRefresh);
  const column = wide ? 'w-full' : COLUMN;
  const showsBack = back !== false && !tabIcons;

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top }}>
      <View
        className={`flex-row items-center py-2 pr-2 ${showsBack ? 'pl-1' : 'pl-4'} ${column}`}
        style={{ minHeight: HEADER_HEIGHT }}
      >
        {showsBack && <IconButton icon="chevron-back" label="Back" onPress={() => goBack(back)} />}
        <View className="flex-1">
          <Heading
            level={1}
            variant={tabIcons ? 'headline' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="note" tone="second" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        {tabIcons}
      </View>
      {scroll ? (
        <ScrollView
          {...KEYBOARD_SCROLLABLE}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
          refreshControl={onRefresh && <RefreshControl {...pull} />}
        >
          <View
            className={`grow gap-4 px-4 pt-1 ${column}`}
            style={{ paddingBottom: 24 + (footer ? 0 : clearance) }}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className={`flex-1 ${column}`}>{children}</View>
      )}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

/** Lets a browser's keyboard scroll a page that holds no control. */
const KEYBOARD_SCROLLABLE = Platform.select({ web: { tabIndex: 0 as const } });
