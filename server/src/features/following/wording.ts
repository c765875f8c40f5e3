import { showPickupWindow, type MarketUpdateKind } from '@market/contract';
import { dropStatus, type DropRow } from '../drops';

interface News {
  id: string;
  kind: MarketUpdateKind;
  marketName: string;
  drop: DropRow | null;
  listingCount: number;
  /** The first few. */
  titles: string[];
}

function listingWords({ id, kind, marketName, listingCount, titles }: News) {
  const others = listingCount - titles.length;
  const fresh = listingCount > 1 ? `${listingCount} new listings` : 'New';
  return {
    title: `${kind === 'back_in_stock' ? 'Back in stock' : fresh} at ${marketName}`,
    body: titles.join(', ') + (others > 0 ? ` and ${others} more` : ''),
    link: `/updates/${id}`,
  };
}

function dropHeadline(kind: MarketUpdateKind, status: ReturnType<typeof dropStatus>) {
  if (status === 'cancelled') return 'Drop canceled';
  if (status === 'ended') return 'Drop ended';
  if (kind === 'drop_open' && status === 'live') return 'Drop open now';
  return kind === 'drop_announced' ? 'Drop announced' : 'Drop moved';
}

/** An event as the inbox, an alert and an email all put it. */
export function wordsFor(news: News, now: Date) {
  const { id, kind, drop, marketName } = news;
  if (!drop) return { id, kind, ...listingWords(news) };
  return {
    id,
    kind,
    title: `${dropHeadline(kind, dropStatus(drop, now))} at ${marketName}`,
    body: `${drop.title}\n${showPickupWindow({ start: drop.startsAt, end: drop.endsAt, timeZone: drop.timeZone })}`,
    link: `/drops/${drop.id}`,
  };
}
