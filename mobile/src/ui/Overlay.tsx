import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ColorScope } from '@/theme';

export const FILL = { flex: 1 };

/** What a sheet and a dialog share: a modal layer, clear of the keyboard, over a backdrop that dismisses it. */
export function Overlay({
  label,
  onDismiss,
  children,
}: {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={FILL}>
        <ColorScope>
          <KeyboardAvoidingView behavior="padding" style={FILL}>
            <View
              className="absolute inset-0 bg-backdrop"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onDismiss}
            />
            {children}
          </KeyboardAvoidingView>
        </ColorScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
