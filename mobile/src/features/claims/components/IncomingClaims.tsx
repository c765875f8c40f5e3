export function IncomingClaims() {
  return null;
}
