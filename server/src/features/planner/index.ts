import { api } from '@market/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { gardenPlan } from './plan';

export const plannerFeature: Feature = {
  routes: [route(api.planGarden, ({ now }, { user, body }) => gardenPlan(body?.zip ?? user.zip, now))],
};

export { gardenPlan };
