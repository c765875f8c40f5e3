import type { ClaimEvents } from './claims';
import type { ListingEvents } from './listings';
import type { MessageEvents } from './messages';
import type { ModerationEvents } from './moderation';
import type { OrderEvents } from './orders';
import type { SafetyEvents } from './safety';
import type { UpdateEvents } from './updates';

/** What the server sends over the socket, by event name. */
export type ServerEvents = ClaimEvents &
  ListingEvents &
  MessageEvents &
  ModerationEvents &
  OrderEvents &
  SafetyEvents &
  UpdateEvents;

/** Socket.IO, WebSocket transport only, with `auth: {token}` or a bearer header on the handshake. */
export const SOCKET_PATH = '/socket.io';

/** A client message is answered through its acknowledgement, with `{reply}` or the usual `{error}`. */
export type SocketAnswer<Value> = { reply: Value } | { error: { code: string; message: string } };
