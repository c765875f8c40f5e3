import type { View } from 'react-native';

/** Steps by key, in lower case: "a", "enter", "arrowdown". */
export type KeyMap = Record<string, (() => unknown) | false | undefined>;

export const HAS_KEYS: boolean = false;

/** A phone has no keys. See the web twin. */
export function useKeys(_steps: KeyMap, _options?: { inSheet?: boolean }) {}

export function takeFocus(_view: View | null) {}
