import { MOST_UNREAD_COUNTED, type UpdateAlert } from '@market/contract';
import { pushService } from '@/notifications';
import { accountStore } from '@/storage';

const KEY = 'alerted-updates.v1';
const REMEMBERED = 5 * MOST_UNREAD_COUNTED;
/** More than this, missed while away, are told in one alert. */
const MOST_TOLD_SINGLY = 3;

const alertedIds = (): string[] => JSON.parse(accountStore.getString(KEY) ?? '[]');

export const isUpdateAlert = (id: string) => alertedIds().includes(id);

/**
 * Alerts once on this device for each of these, given newest first. Going by id and not by a position in the
 * inbox, it neither misses an update that was stored late nor repeats one that also came over the socket.
 */
export async function alertOnce(alerts: UpdateAlert[]) {
  const alerted = alertedIds();
  const fresh = alerts.filter(({ id }) => !alerted.includes(id));
  if (!fresh[0]) return;
  accountStore.set(
    KEY,
    JSON.stringify([...new Set([...alerts.map(({ id }) => id), ...alerted])].slice(0, REMEMBERED)),
  );

  if (fresh.length > MOST_TOLD_SINGLY) {
    const body = `${fresh[0].title}, and more`;
    return pushService.present({
      id: 'updates',
      title: `${fresh.length} new updates`,
      body,
      link: '/updates',
    });
  }
  for (const alert of fresh.reverse()) await pushService.present(alert);
}
