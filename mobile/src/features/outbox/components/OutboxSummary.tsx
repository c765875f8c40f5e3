export function OutboxSummary() {
  return null;
}
