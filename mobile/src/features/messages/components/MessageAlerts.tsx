export function MessageAlerts() {
  return null;
}
