export interface PushAlert {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  link: string;
}

export type AlertListener = (alert: PushAlert) => unknown;

/** What a push vendor would have to provide. */
export interface PushService {
  /** Asks for leave to show alerts outside the app's own screens. Resolves to whether it was given. */
  register(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onReceive(listener: AlertListener): () => void;
}
