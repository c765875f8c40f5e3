export function IncomingOrders() {
  return null;
}
