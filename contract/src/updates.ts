import { z } from 'zod';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, Instant, MediaKey, PageQuery } from './fields';
import { Listing } from './listings';

export const MARKET_UPDATE_KINDS = [
  'new_listings',
  'back_in_stock',
  'drop_announced',
  'drop_open',
  'drop_moved',
  'drop_cancelled',
] as const;
export type MarketUpdateKind = (typeof MARKET_UPDATE_KINDS)[number];

/** Badges show "99+" past this. */
export const MOST_UNREAD_COUNTED = 100;

export const UpdateAlert = z.object({
  id: Id,
  /** One of MARKET_UPDATE_KINDS, or a kind of request, order or staff decision. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app's route that it opens. */
  link: z.string(),
});
export type UpdateAlert = z.infer<typeof UpdateAlert>;

export const Update = UpdateAlert.extend({
  read: z.boolean(),
  createdAt: Instant,
  marketId: Id.nullable(),
  dropId: Id.nullable(),
  /** Its listings that are still on offer: the count, and the first 100. */
  listingCount: z.int(),
  listingIds: z.array(Id),
  photo: MediaKey.nullable(),
});
export type Update = z.infer<typeof Update>;

export const DIGEST_PACES = ['hourly', 'daily'] as const;

const AlertChoices = z.object({
  /** The overall switch. Off, nothing pops up, and the inbox still fills. */
  alertsOn: z.boolean(),
  emailUpdates: z.boolean(),
  emailMessages: z.boolean(),
  emailPace: z.enum(DIGEST_PACES),
});

export const AlertSettings = AlertChoices.extend({
  /** `unavailable` where the operator has no SMTP server. */
  email: z.enum(['unavailable', 'unconfirmed', 'link_sent', 'confirmed']),
});
export type AlertSettings = z.infer<typeof AlertSettings>;

const TokenParam = z.object({ token: z.string().regex(/^[\w-]{1,100}$/, 'This link is not complete') });
const settings = { path: '/me/alerts', access: 'account', reply: AlertSettings } as const;

export const updatesApi = {
  listUpdates: endpoint({
    method: 'GET',
    path: '/updates',
    summary: 'List your updates, newest first',
    access: 'account',
    query: PageQuery,
    reply: pageOf(Update),
  }),
  getUnreadUpdates: endpoint({
    method: 'GET',
    path: '/updates/unread',
    summary: 'Count your unread updates, up to 100, and list those still worth an alert, for catching up',
    access: 'account',
    reply: z.object({ count: z.int(), alerts: z.array(UpdateAlert) }),
  }),
  markUpdatesRead: endpoint({
    method: 'POST',
    path: '/updates/read',
    summary: 'Mark these updates (or all) as read, on all your devices',
    access: 'account',
    body: z.object({ ids: z.array(Id).max(200).optional() }),
  }),
  listUpdateListings: endpoint({
    method: 'GET',
    path: '/updates/:id/listings',
    summary: "List an update's listings that are still on offer",
    access: 'neighbor',
    params: IdParam,
    query: PageQuery,
    reply: pageOf(Listing),
  }),
  getAlertSettings: endpoint({ ...settings, method: 'GET', summary: 'Read your alert and email choices' }),
  updateAlertSettings: endpoint({
    ...settings,
    method: 'PATCH',
    summary: 'Change them. Email needs a confirmed address',
    body: AlertChoices.partial(),
  }),
  requestEmailConfirmation: endpoint({
    ...settings,
    method: 'POST',
    path: '/me/alerts/confirmation',
    summary: 'Email you a link to /email/confirm?token=…',
    rate: 'credentials',
  }),
  confirmEmail: endpoint({
    method: 'POST',
    path: '/email/confirm/:token',
    summary: 'Confirm an address',
    access: 'public',
    rate: 'credentials',
    params: TokenParam,
  }),
  unsubscribeFromEmail: endpoint({
    method: 'POST',
    path: '/email/unsubscribe/:token',
    summary: 'Stop all digests, in one click (RFC 8058)',
    access: 'public',
    params: TokenParam,
  }),
};

export interface UpdateEvents {
  'update.new': UpdateAlert;
  /** The inbox or the alert settings changed without an alert, as when another device read something. */
  'update.changed': Record<string, never>;
}
