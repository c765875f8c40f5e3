import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { Appearance, View } from 'react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistIn, preferenceStore } from '@/storage';
import { palettes } from './tokens';

export type AppearanceChoice = 'system' | 'light' | 'dark';

export const useAppearance = create(
  persist(() => ({ choice: 'system' as AppearanceChoice }), persistIn(preferenceStore, 'appearance')),
);

// One subscription for all. In a browser `useColorScheme` subscribes anew on each render, and can miss a change.
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

export function useScheme() {
  const choice = useAppearance((state) => state.choice);
  const system = useSystemScheme(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
  return choice === 'system' ? system : choice;
}

export const usePalette = () => palettes[useScheme()];

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

/** Gives color classes their values. A modal needs its own, since browsers draw it outside the app's root. */
export function ColorScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={variables[useScheme()]}>
      {children}
    </View>
  );
}
