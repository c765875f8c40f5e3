import type { Route } from './http/route';
import type { SocketMessage } from './realtime/socket-message';
import type { Sweep } from './sweeps';
import type { Listener, Viewer, Work } from './work';

/** All that a feature adds to the server. */
export interface Feature {
  routes?: Route[];
  listeners?: Listener[];
  sweeps?: Sweep[];
  socketMessages?: SocketMessage[];
  /** Further rooms that a user's new socket joins. */
  rooms?(work: Work, user: Viewer): Promise<string[]>;
  /** Runs in the background once the server listens. */
  start?(work: Work): unknown;
}
