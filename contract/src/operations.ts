import { z } from 'zod';
import { endpoint } from './endpoint';

export const operationsApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is up, and whether it can draft',
    access: 'public',
    reply: z.object({
      status: z.literal('ok'),
      ai: z.enum(['ready', 'loading', 'unavailable']),
      /** The operator's line for the top of every screen. */
      notice: z.string().nullable(),
    }),
  }),
  readiness: endpoint({
    method: 'GET',
    path: '/ready',
    summary: 'Whether the server can reach its database: 503 when not',
    access: 'public',
    reply: z.object({ status: z.literal('ready') }),
  }),
};
