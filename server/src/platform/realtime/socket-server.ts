import type { Server as HttpServer } from 'node:http';
import { SOCKET_PATH, type ServerEvents } from '@market/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

type Emitted = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void };
type Heard = Record<string, (...parts: unknown[]) => void>;
export type SocketServer = Server<Heard, Emitted>;

/** With a pool, events and disconnections reach the sockets of every server on that database. */
export const createSocketServer = (http: HttpServer, pool: Pool | undefined, log: Logger): SocketServer =>
  new Server(http, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 64_000,
    ...(pool && {
      adapter: createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'An event was not shared') }),
    }),
  });
