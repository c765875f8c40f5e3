import type { Access } from '@market/contract';
import type { Viewer, Work } from '../work';
import { forbidden, notFound, Refused } from './refusals';

export type Authenticate = (work: Work, token: string) => Promise<Viewer | undefined>;

export const bearerToken = (header: string | undefined) => /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];

export function admit(user: Viewer | undefined, access: Exclude<Access, 'public'>): Viewer {
  if (!user) throw new Refused(401, 'signed_out', 'Sign in to continue.');
  if (access === 'staff' && user.role !== 'moderator') throw notFound('page');
  if (access !== 'account' && user.suspended) throw forbidden('suspended', 'Your account is suspended.');
  if (access === 'neighbor' && user.role !== 'neighbor')
    throw forbidden('staff_account', 'Staff accounts cannot trade.');
  return user;
}
