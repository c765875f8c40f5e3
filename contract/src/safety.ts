export const safetyApi = {};

export interface SafetyEvents {
  /** What this user may see has changed, so cached reads are stale. */
  'visibility.changed': Record<string, never>;
}
