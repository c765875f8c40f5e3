import { notify } from '@/lib';
import type { AlertListener, PushAlert } from './push-service';

const TURN_MS = 2500;
const MOST_WAITING = 5;

let waiting: [PushAlert, AlertListener][] = [];
let turn: ReturnType<typeof setTimeout> | undefined;

function showNext() {
  const [alert, onTap] = waiting.shift() ?? [];
  turn = alert && setTimeout(showNext, TURN_MS);
  if (alert) notify(alert.title, { tone: 'info', detail: alert.body, onPress: () => onTap?.(alert) });
}

/** Only one notice shows at a time, so alerts that come together take turns. */
export function showInApp(alert: PushAlert, onTap: AlertListener) {
  waiting = [...waiting.slice(1 - MOST_WAITING), [alert, onTap]];
  if (!turn) showNext();
}

export function clearInApp() {
  clearTimeout(turn);
  waiting = [];
  turn = undefined;
}
