/** Names are made by the server, never by a user, and a file never changes once stored. */
export interface FileStore {
  put(name: string, content: Buffer): Promise<void>;
  get(name: string): Promise<Buffer>;
  /** Does nothing when the file is already gone. */
  remove(name: string): Promise<void>;
  names(): AsyncIterable<string>;
}
