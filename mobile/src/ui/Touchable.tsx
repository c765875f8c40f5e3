import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  /** The scale while pressed. */
  shrink?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped. It dims and shrinks under the finger. */
export function Touchable({
  onPress,
  shrink = 0.97,
  role = 'button',
  className = '',
  style,
  ...rest
}: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : shrink;

  // react-native-web answers Space on buttons alone, though checkboxes, radios and tabs need it too.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || role === 'button' || role === 'link' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      className={`web:transition-transform ${className}`}
      style={[style, pressed && { opacity: 0.8, transform: [{ scale }] }]}
      {...{ onKeyDown }}
      {...rest}
    />
  );
}
