import * as Notifications from 'expo-notifications';
import type { AlertListener, PushAlert } from './push-service';

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Updates and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** The phone's own notifications. */
export const tray = {
  async askLeave() {
    // Android asks only once there is a channel.
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Resolves to false without leave. */
  async show(alert: PushAlert) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: { title: alert.title, body: alert.body, data: { alert } },
      trigger: { channelId: CHANNEL },
    });
    return true;
  },

  onTap(listener: AlertListener) {
    Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.content.data?.alert as PushAlert),
    );
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),
};
