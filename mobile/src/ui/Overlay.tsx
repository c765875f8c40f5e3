import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { ColorScope } from '@/theme';

export const FILL = { flex: 1 };

/** What a sheet and a dialog share: a modal layer, clear of the keyboard, over a backdrop that dismisses it. */
export function Overlay({
  label,
  onDismiss,
  onBackKey = onDismiss,
  backdropStyle,
  children,
}: {
  label: string;
  onDismiss: () => void;
  /** Escape, or Android's Back. */
  onBackKey?: () => void;
  backdropStyle?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBackKey}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={FILL}>
        <ColorScope>
          <KeyboardAvoidingView behavior="padding" style={FILL}>
            <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
              <View
                className="flex-1 bg-backdrop"
                onStartShouldSetResponder={() => true}
                onResponderRelease={onDismiss}
              />
            </Animated.View>
            {children}
          </KeyboardAvoidingView>
        </ColorScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
