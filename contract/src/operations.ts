import { z } from 'zod';
import { endpoint } from './endpoint';

export const operationsApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is up, and whether it can draft',
    access: 'public',
    reply: z.object({ status: z.literal('ok'), ai: z.enum(['ready', 'loading', 'unavailable']) }),
  }),
};
