import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SHEET_EXIT_MS, sheetSpring } from '@/theme';

// Where motion is reduced, a fade takes the slide's place, so it must still run.
const FADE = { duration: SHEET_EXIT_MS, reduceMotion: ReduceMotion.Never };

/** Brings a sheet and its backdrop in on mounting, and takes them out before `onGone`. */
export function useSheetMotion(onGone: () => void) {
  const reduced = useReducedMotion();
  const screenHeight = useWindowDimensions().height;
  const height = useSharedValue(screenHeight);
  const drop = useSharedValue(reduced ? 0 : screenHeight / 2);
  const opacity = useSharedValue(0);
  const [leaving, setLeaving] = useState(false);

  const finish = useEffectEvent(() => {
    onGone();
    // An owner may refuse to close, and then the sheet comes back.
    setLeaving(false);
  });
  useEffect(() => {
    opacity.set(withTiming(leaving ? 0 : 1, FADE));
    if (!leaving) return drop.set(withSpring(0, sheetSpring));
    if (!reduced) drop.set(withTiming(height.get(), { duration: SHEET_EXIT_MS }));
    const timer = setTimeout(finish, SHEET_EXIT_MS);
    return () => clearTimeout(timer);
  }, [leaving, reduced, drop, height, opacity]);

  return {
    backdrop: useAnimatedStyle(() => ({ opacity: opacity.get() })),
    sheet: useAnimatedStyle(() => ({
      opacity: reduced ? opacity.get() : 1,
      transform: [{ translateY: Math.max(0, drop.get()) }],
    })),
    measure: ({ nativeEvent }: LayoutChangeEvent) => height.set(nativeEvent.layout.height),
    follow: (distance: number) => drop.set(distance),
    settle: () => drop.set(withSpring(0, sheetSpring)),
    leave: () => setLeaving(true),
  };
}
