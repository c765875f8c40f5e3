export function UpdateAlerts() {
  return null;
}
