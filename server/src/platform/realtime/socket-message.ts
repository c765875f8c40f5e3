import type { z } from 'zod';
import type { Trader, Work } from '../work';

export interface SocketMessage {
  name: string;
  input: z.ZodType;
  reply: z.ZodType;
  handle(work: Work, call: never): Promise<unknown>;
}

/** A message from a neighbor's socket. Like a write, it is checked, limited and run in a transaction. */
export const socketMessage = <Input extends z.ZodType, Output extends z.ZodType>(
  declaration: { name: string; input: Input; reply: Output },
  handle: (work: Work, call: { user: Trader; body: z.output<Input> }) => Promise<z.input<Output>>,
): SocketMessage => ({ ...declaration, handle });
