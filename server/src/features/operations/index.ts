import { api } from '@market/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { draftingStatus } from '../drafts';

export const operationsFeature: Feature = {
  routes: [route(api.health, (work) => ({ status: 'ok' as const, ai: draftingStatus(work) }))],
};
