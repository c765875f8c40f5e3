import { api } from '@market/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';

export const operationsFeature: Feature = {
  routes: [route(api.health, () => ({ status: 'ok' as const, ai: 'unavailable' as const }))],
};
