import { api } from '@market/contract';
import { sql } from 'drizzle-orm';
import type { Feature } from '../../platform/feature';
import { UNREACHABLE } from '../../platform/http/error-reply';
import { route } from '../../platform/http/route';
import { assistantIsLoading } from '../assistant';
import { draftingStatus } from '../drafts';
import { refusePausedSignUps } from './sign-up-pause';

export const operationsFeature: Feature = {
  listeners: [refusePausedSignUps],
  routes: [
    route(api.health, (work) => ({
      status: 'ok' as const,
      ai: draftingStatus(work) === 'ready' && assistantIsLoading(work) ? 'loading' : draftingStatus(work),
      notice: work.settings.SITE_NOTICE ?? null,
    })),
    route(api.readiness, async ({ db }) => {
      await db.execute(sql`select`).catch(() => Promise.reject(UNREACHABLE));
      return { status: 'ready' as const };
    }),
  ],
};

export { pauseSignUps } from './sign-up-pause';
