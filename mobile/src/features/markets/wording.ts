import {
  showDollars,
  showHour,
  showPickupDay,
  wallClockAt,
  type Market,
  type MarketSummary,
} from '@market/contract';
import { countOf } from '@/lib';

export const deliveryText = ({ deliveryRadiusMi, deliveryFeeCents }: Market) =>
  `Within ${countOf(deliveryRadiusMi, 'mile')}, ${deliveryFeeCents ? showDollars(deliveryFeeCents) : 'free'}`;

/** "Open until 5 PM", "Tomorrow, 9 AM". */
export function shortPickup({ paused, nextPickup }: MarketSummary, now: Date) {
  if (paused) return 'Paused';
  if (!nextPickup) return 'No set hours';
  const { start, end, timeZone } = nextPickup;
  const hourOf = (moment: string) => showHour(wallClockAt(moment, timeZone).time);
  if (new Date(end) <= now) return 'Closed now';
  return new Date(start) <= now
    ? `Open until ${hourOf(end)}`
    : `${showPickupDay(start, timeZone, now)}, ${hourOf(start)}`;
}
