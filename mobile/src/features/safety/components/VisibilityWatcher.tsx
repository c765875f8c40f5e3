export function VisibilityWatcher() {
  return null;
}
