import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { pressSpring } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  /** The scale while pressed. */
  shrink?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// NativeWind resolves the classes inside, so Reanimated is handed the transform alone and overrides none of them.
const SpringingPressable = Animated.createAnimatedComponent(function ClassedPressable(props: PressableProps) {
  return <Pressable {...props} />;
});

/** Anything that can be tapped. It dims under the finger and, unless motion is reduced, springs smaller. */
export function Touchable({ onPress, shrink = 0.97, role = 'button', style, ...rest }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const pressedScale = useReducedMotion() ? 1 : shrink;
  const scale = useSharedValue(1);
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function press(down: boolean) {
    setPressed(down);
    scale.set(withSpring(down ? pressedScale : 1, pressSpring));
  }

  // react-native-web answers Space on buttons alone, though checkboxes, radios and tabs need it too.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || role === 'button' || role === 'link' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <SpringingPressable
      role={role}
      onPress={() => onPress?.()}
      onPressIn={() => press(true)}
      onPressOut={() => press(false)}
      style={[style, pressed && { opacity: 0.8 }, scaled]}
      {...{ onKeyDown }}
      {...rest}
    />
  );
}
