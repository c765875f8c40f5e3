import { z } from 'zod';
import { Neighbor } from './accounts';
import { endpoint, pageOf } from './endpoint';
import { Id, IdParam, Instant, PageQuery, typedText } from './fields';

export const MESSAGE_LIMITS = { characters: 4000, highestSeq: 2_000_000_000 } as const;
export const DELETED_USER = 'Deleted user';

/** Directions and addresses say where someone lives, so a block takes them from the other side's view. */
export const MESSAGE_KINDS = ['text', 'directions', 'address'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const ThreadMessage = z.object({
  id: Id,
  threadId: Id,
  /** Rises by one with each message in the thread. A deleted account's messages leave gaps. */
  seq: z.int(),
  senderId: Id,
  clientId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  /** Empty when `withheld`. */
  text: z.string(),
  withheld: z.boolean(),
  createdAt: Instant,
});
export type ThreadMessage = z.infer<typeof ThreadMessage>;

export const Thread = z.object({
  id: Id,
  participantIds: z.array(Id),
  sourceType: z.enum(['claim', 'order']),
  sourceId: Id,
  listingId: Id.nullable(),
  /** What was asked for. Empty once its seller's account is deleted. */
  subject: z.string(),
  /** A deleted account has no id, and is named "Deleted user". */
  other: Neighbor.extend({ id: Id.nullable() }),
  /** Still readable, but takes no messages. The cause is never given. */
  frozen: z.boolean(),
  unreadCount: z.int(),
  lastSeq: z.int(),
  lastMessage: ThreadMessage.nullable(),
  lastActivityAt: Instant,
  createdAt: Instant,
});
export type Thread = z.infer<typeof Thread>;

export const ThreadDetail = Thread.extend({
  /** The words that came with the request. */
  opening: z.object({ senderId: Id, text: z.string() }).nullable(),
  /** How to pay the other side. Empty for the one who is paid, and once frozen. */
  paymentHandles: z.array(z.object({ label: z.string(), value: z.string() })),
  /** Null unless the pickup spot is yours. Empty when it has no directions yet. */
  savedDirections: z.string().nullable(),
});
export type ThreadDetail = z.infer<typeof ThreadDetail>;

const Seq = z.coerce.number<number>().int().min(0).max(MESSAGE_LIMITS.highestSeq);
/** Sending the same client id again returns the first message. */
const ClientId = z
  .string()
  .regex(/^[\x21-\x7e]{1,100}$/, 'A client id is 1 to 100 printable ASCII characters');
const Outgoing = z.object({
  text: typedText('A message', MESSAGE_LIMITS.characters, 1),
  clientId: ClientId.optional(),
});
/** With no `seq`, everything so far is read. */
const ReadUpTo = z.object({ seq: Seq.optional() });
const Unread = z.object({ unreadCount: z.int() });
const inThread = { access: 'neighbor', params: IdParam } as const;

export const messagesApi = {
  listThreads: endpoint({
    method: 'GET',
    path: '/threads',
    summary: 'List your conversations, latest first',
    access: 'neighbor',
    query: PageQuery,
    reply: pageOf(Thread),
  }),
  countUnreadMessages: endpoint({
    method: 'GET',
    path: '/threads/unread',
    summary: 'Count your unread messages',
    access: 'neighbor',
    reply: Unread,
  }),
  getThread: endpoint({
    ...inThread,
    method: 'GET',
    path: '/threads/:id',
    summary: 'Read a conversation’s details',
    reply: ThreadDetail,
  }),
  listMessages: endpoint({
    ...inThread,
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'Read messages in order. Pages run on from `after`, or back from `before`',
    query: PageQuery.extend({ after: Seq.optional(), before: Seq.optional() }),
    reply: pageOf(ThreadMessage),
  }),
  postMessage: endpoint({
    ...inThread,
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send a message',
    body: Outgoing,
    reply: ThreadMessage,
  }),
  sendDirections: endpoint({
    ...inThread,
    method: 'POST',
    path: '/threads/:id/directions',
    summary: 'Send your pickup spot’s saved directions',
    reply: ThreadMessage,
  }),
  readThread: endpoint({
    ...inThread,
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark messages read, and count those left in the conversation',
    body: ReadUpTo,
    reply: Unread,
  }),
};

/** What a client may send over the socket. */
export const chatSocket = {
  send: { name: 'message.send', input: Outgoing.extend({ threadId: Id }), reply: ThreadMessage },
  read: { name: 'thread.read', input: ReadUpTo.extend({ threadId: Id }), reply: Unread },
};

export interface MessageEvents {
  'message.new': ThreadMessage & { senderName: string };
  /** It opened, froze or lost messages, so read it again from the start. */
  'thread.updated': { id: string };
  /** You read it, perhaps on another device. */
  'thread.read': { threadId: string; unreadCount: number };
}
