export function onChangeElsewhere(listener: () => void) {
  window.addEventListener('storage', listener);
}
