export function UpdatesButton() {
  return null;
}
