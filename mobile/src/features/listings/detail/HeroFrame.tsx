import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, shareLink } from '@/lib';
import { ActionBar, COLUMN, COLUMN_WIDTH, IconButton, Text } from '@/ui';

const HEADER = { height: 52, fadesOver: 72 };
const PARALLAX = 0.4;

interface Props {
  title: string;
  /** The route that Share links to. With none, there is no Share. */
  sharePath?: string;
  /** A low hero, for when there is no photo. */
  low?: boolean;
  hero: (size: { width: number; height: number }) => ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A picture, with the content sliding over it, under a header that fades in. */
export function HeroFrame({ title, sharePath, low, hero, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const height = low ? top + 170 : Math.min(420, Math.max(300, width * 0.86));
  const fadeFrom = height - top - HEADER.height - HEADER.fadesOver;
  const drift = useReducedMotion() ? 0 : PARALLAX;

  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.y));
  const parallax = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, scrolled.get()) * drift }],
  }));
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (scrolled.get() - fadeFrom) / HEADER.fadesOver)),
  }));

  return (
    <View role="main" className="flex-1 bg-page">
      <View className={`flex-1 ${COLUMN}`}>
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 z-10 flex-row items-center justify-between px-2"
          style={{ paddingTop: top, height: top + HEADER.height }}
        >
          <Animated.View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, fade]}>
            <View
              className="flex-1 justify-center border-b border-line bg-card px-16"
              style={{ paddingTop: top }}
            >
              <Text strong numberOfLines={1} className="text-center">
                {title}
              </Text>
            </View>
          </Animated.View>
          <IconButton onPhoto icon="chevron-back" label="Back" onPress={() => goBack()} />
          {sharePath && (
            <IconButton
              onPhoto
              icon="share-outline"
              label="Share"
              onPress={() => shareLink(title, sharePath)}
            />
          )}
        </View>
        <Animated.ScrollView
          onScroll={onScroll}
          scrollEventThrottle={16}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <Animated.View style={[{ height }, parallax]}>{hero({ width, height })}</Animated.View>
          <View
            className="-mt-5 grow gap-6 rounded-t-2xl bg-page px-4 pt-6"
            style={{ paddingBottom: 24 + (footer ? 0 : bottom) }}
          >
            {children}
          </View>
        </Animated.ScrollView>
      </View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}
