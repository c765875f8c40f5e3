import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';
import { useKeysOn } from './keys-on';
import type { KeyMap } from './use-keys';

export const HAS_KEYS = true;

const TEXT_FIELDS = 'input, textarea';
const CONTROLS = 'button, a, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch]';

/** Ctrl+Enter stands for Enter anywhere. Other keys are left to the field or control that would use them. */
function isShortcut({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent) {
  if (ctrlKey || metaKey) return key === 'Enter';
  const taken = key === 'Enter' ? `${TEXT_FIELDS}, ${CONTROLS}` : TEXT_FIELDS;
  return !altKey && !(target as Element).closest(taken);
}

/** Runs a step for each key, while its screen or sheet is on top. */
export function useKeys(steps: KeyMap, { inSheet = false } = {}) {
  const focused = useIsFocused();
  const keysOn = useKeysOn(({ on }) => on);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const name = event.key.toLowerCase();
    if (name === 'escape' && (event.target as Element).closest(TEXT_FIELDS) && !inSheet)
      return (event.target as HTMLElement).blur();
    const step = steps[name];
    const onTop = document.querySelectorAll('[aria-modal=true]').length === Number(inSheet);
    if (!step || !onTop || !isShortcut(event)) return;
    event.preventDefault();
    event.stopPropagation();
    // A key that is held down must not decide one case after another.
    if (!event.repeat || name.startsWith('arrow')) step();
  });

  useEffect(() => {
    if (!focused || !keysOn) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    // Captured, since react-native-web's text fields stop their key events.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [focused, keysOn]);
}

/** Moves the focus off any control, so that Enter is a shortcut again. */
export function takeFocus(view: View | null) {
  (view as HTMLElement | null)?.focus({ preventScroll: true });
}
