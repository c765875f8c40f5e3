import type { Logger } from 'pino';
import type { Db } from './db/database';
import { lostRace } from './db/failures';
import type { FileStore } from './files/file-store';
import type { Mailer } from './mail';
import type { SocketServer } from './realtime/socket-server';
import type { Settings } from './settings';

/** The signed-in caller. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: 'neighbor' | 'moderator';
  displayName: string;
  zip: string;
  approxLat: number | null;
  approxLng: number | null;
  marketId: string | null;
  suspended: boolean;
}

/** A viewer who may trade, and so has a Market. */
export type Trader = Viewer & { marketId: string };

export type Listener = readonly [signal: object, respond: (work: Work, payload: never) => unknown];

/** What one running server holds. */
export interface Services {
  settings: Settings;
  db: Db;
  files: FileStore;
  /** Null where the operator has no SMTP server. */
  mailer: Mailer | null;
  io: SocketServer;
  log: Logger;
  clock(): Date;
  listeners: Listener[];
  resources: Map<object, { value: unknown; close(): unknown }>;
}

/** One piece of work: a request, a socket message or a sweep. Inside `transact`, `db` is the transaction. */
export interface Work extends Services {
  now: Date;
  /** Runs once the data is safe, and never after a rollback. Its failure is logged, not thrown. */
  afterCommit(effect: Effect): void;
}

type Effect = (work: Work) => unknown;

export function beginWork(services: Services): Work {
  const work: Work = {
    ...services,
    now: services.clock(),
    afterCommit(effect) {
      (async () => effect(work))().catch((err: unknown) =>
        services.log.error({ err }, 'A step after a commit failed'),
      );
    },
  };
  return work;
}

/** Use only the `work` that the step is given: the outer one would wait forever on the embedded database. */
export async function transact<Result>(outer: Work, step: (work: Work) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const effects: Effect[] = [];
    try {
      const result = await outer.db.transaction((db) =>
        step({ ...outer, db, now: outer.clock(), afterCommit: (effect) => effects.push(effect) }),
      );
      effects.forEach(outer.afterCommit);
      return result;
    } catch (error) {
      if (attempt === 4 || !lostRace(error)) throw error;
    }
  }
}
