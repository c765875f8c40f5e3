/** Names are made by the server, never by a user, and a file never changes once stored. */
export interface FileStore {
  put(name: string, content: Buffer): Promise<void>;
  get(name: string): Promise<Buffer | undefined>;
  /** Does nothing when the file is already gone. */
  remove(name: string): Promise<void>;
}

/** Turns the failure to read a file that is not there into `undefined`. */
export function unlessMissing(error: { code?: string }): undefined {
  if (error.code !== 'ENOENT' && error.code !== 'NoSuchKey') throw error;
}
