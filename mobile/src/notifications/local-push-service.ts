import { api } from '@market/contract';
import { router, type Href } from 'expo-router';
import { callApi, keyOf, queryClient } from '@/api';
import { clearInApp, showInApp } from './in-app-alerts';
import type { AlertListener, PushAlert, PushService } from './push-service';
import { tray } from './tray';

const receivers = new Set<AlertListener>();
const openers = new Set<AlertListener>();

const subscribeTo = (listeners: Set<AlertListener>) => (listener: AlertListener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

function open(alert: PushAlert) {
  openers.forEach((listener) => listener(alert));
  router.push(alert.link as Href);
}
tray.onTap(open);

const alertsAreOn = () =>
  queryClient
    .ensureQueryData({
      queryKey: keyOf(api.getAlertSettings, 'one'),
      queryFn: () => callApi(api.getAlertSettings),
    })
    .then(({ alertsOn }) => alertsOn)
    .catch(() => true);

/** The local version: it raises alerts from socket events, and so only while the app is open. */
export const pushService = {
  ...({
    register: () => tray.askLeave().catch(() => false),
    onReceive: subscribeTo(receivers),
  } satisfies PushService),

  /** Shows an alert, unless the user has switched them off. */
  async present(alert: PushAlert) {
    if (!(await alertsAreOn())) return;
    receivers.forEach((listener) => listener(alert));
    if (!(await tray.show(alert).catch(() => false))) showInApp(alert, open);
  },

  /** Hears of a tap on an alert, just before its link opens. */
  onOpen: subscribeTo(openers),

  /** Takes back what is showing or waiting, as at sign-out. */
  clear() {
    clearInApp();
    void tray.clear();
  },
};
