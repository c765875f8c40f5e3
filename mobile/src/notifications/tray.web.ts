import type { tray as phoneTray } from './tray';

/** expo-notifications shows nothing in a browser, so every alert there is shown in the app. */
export const tray: typeof phoneTray = {
  askLeave: async () => false,
  show: async () => false,
  onTap: () => undefined,
  clear: async () => undefined,
};
