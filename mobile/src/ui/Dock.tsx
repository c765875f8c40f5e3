import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/theme';
import { Icon } from './Icon';
import { useKeyboardOpen } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type DockTabs = Record<string, { label: string; icon: 'search' | 'map' | 'sparkles' | 'storefront' }>;

interface Props extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  tabs: DockTabs;
  onPost: () => void;
}

export function Dock({ state, navigation, tabs, onPost }: Props) {
  const { bottom } = useSafeAreaInsets();
  const narrow = useWindowDimensions().width < 360;
  if (useKeyboardOpen()) return null;
  const current = state.routes[state.index]?.name;

  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center"
      style={{ bottom: Math.max(bottom, 16), paddingHorizontal: narrow ? 6 : 16 }}
    >
      <View
        className="h-[58px] w-full max-w-md flex-row items-center gap-1 rounded-full border border-line-strong bg-card px-1.5"
        style={shadows.dock}
      >
        <View role="tablist" className="flex-1 flex-row">
          {Object.entries(tabs).map(([name, { label, icon }]) => {
            const active = name === current;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={label}
                aria-selected={active}
                onPress={() => navigation.navigate(name)}
                className={`h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full ${active ? 'shrink grow-[1.5] bg-action-tint px-1.5' : 'grow'}`}
              >
                <Icon
                  name={active ? icon : `${icon}-outline`}
                  size={21}
                  tone={active ? 'action' : 'second'}
                />
                {active && (
                  <Text
                    strong
                    variant="note"
                    tone="action"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    className="shrink"
                  >
                    {label}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
        <View className="h-7 w-px bg-line" />
        <Touchable
          aria-label="Post"
          shrink={0.9}
          onPress={onPost}
          className="h-11 w-11 items-center justify-center rounded-full bg-danger"
          style={shadows.post}
        >
          <Icon name="add" size={25} tone="white" />
        </Touchable>
      </View>
    </View>
  );
}
