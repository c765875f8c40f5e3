import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

interface NoticeOptions {
  tone?: 'success' | 'danger' | 'info';
  detail?: string;
  onPress?: () => void;
}

/** A passing notice of an outcome. */
export function notify(message: string, { tone = 'success', detail, onPress }: NoticeOptions = {}) {
  showMessage({
    message,
    description: detail,
    type: tone,
    onPress,
    // When animated, the library erases a notice that comes while the one before is sliding away.
    animated: false,
    duration: tone === 'success' ? 2500 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
