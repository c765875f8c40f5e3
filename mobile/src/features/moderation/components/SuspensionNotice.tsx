export function SuspensionNotice() {
  return null;
}
