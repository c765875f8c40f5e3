import { api } from '@market/contract';
import { invalid } from '../../platform/http/refusals';
import { route, slowRoute } from '../../platform/http/route';
import type { Work } from '../../platform/work';
import { placeOfZip, timeZoneAt } from '../places';
import {
  hashPassword,
  mailResetLink,
  proveCredentials,
  redeemResetToken,
  setPassword,
  wrongCredentials,
} from './passwords';
import { createAccount, presentAccount, updateProfile, userById } from './profile';
import { endSessions, startSession } from './sessions';
import type { User } from './signals';

const signedIn = async (work: Work, user: User) => ({
  token: await startSession(work, user),
  user: await presentAccount(work, user),
});

export const routes = [
  slowRoute(
    api.signUp,
    (_, { body }) => hashPassword(body.password),
    async (work, { body }, passwordHash) =>
      signedIn(work, await createAccount(work, { ...body, passwordHash, role: 'neighbor' })),
  ),

  slowRoute(
    api.signIn,
    (work, { body, ip }) => proveCredentials(work, body.email, body.password, ip),
    (work, _, user) => {
      if (!user) throw wrongCredentials();
      return signedIn(work, user);
    },
  ),

  route(api.signOut, (work, { user }) => endSessions(work, user.id, { only: user.sessionId })),

  route(api.requestPasswordReset, (work, { body }) => mailResetLink(work, body.email)),

  slowRoute(
    api.resetPassword,
    (_, { body }) => hashPassword(body.password),
    async (work, { body }, passwordHash) =>
      signedIn(work, await setPassword(work, await redeemResetToken(work, body.token), passwordHash)),
  ),

  slowRoute(
    api.changePassword,
    async (work, { user, body, ip }) => {
      const { email } = await userById(work, user.id);
      const proven = await proveCredentials(work, email, body.currentPassword, ip);
      if (!proven) throw invalid({ currentPassword: 'That is not your current password' });
      return hashPassword(body.password);
    },
    (work, { user }, passwordHash) => setPassword(work, user.id, passwordHash, user.sessionId),
  ),

  route(api.getMe, async (work, { user }) => presentAccount(work, await userById(work, user.id))),

  route(api.updateMe, async (work, { user, body }) =>
    presentAccount(work, await updateProfile(work, user.id, body)),
  ),

  route(api.getZip, (_, { params }) => {
    const place = placeOfZip(params.zip);
    return { ...place, timeZone: timeZoneAt(place.center) };
  }),
];
