import { api } from '@market/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { deleteAccount } from './delete-account';

export const deletionFeature: Feature = {
  routes: [route(api.deleteMe, (work, { user }) => deleteAccount(work, user.id))],
};

export { deleteAccount };
