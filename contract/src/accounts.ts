import { z } from 'zod';
import { endpoint } from './endpoint';
import { Email, Id, Instant, Point, typedLine, Zip } from './fields';

/** All that one user learns of another. */
export const Neighbor = z.object({ id: Id, displayName: z.string() });
export type Neighbor = z.infer<typeof Neighbor>;

export const Account = Neighbor.extend({
  email: z.string(),
  role: z.enum(['neighbor', 'moderator']),
  zip: z.string(),
  /** The ZIP's town, such as "Madison, WI". */
  area: z.string(),
  zipCenter: Point,
  approxLat: z.number().nullable(),
  approxLng: z.number().nullable(),
  marketId: Id.nullable(),
  blockedIds: z.array(Id),
  suspended: z.boolean(),
  createdAt: Instant,
});
export type Account = z.infer<typeof Account>;

const DisplayName = typedLine('Your name', 50, 1);
const GivenPassword = z.string('Enter your password').min(1, 'Enter your password').max(200);
export const NewPassword = z
  .string('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use 200 characters at most');
const SignedIn = z.object({ token: z.string(), user: Account });
const credentials = { method: 'POST', access: 'public', rate: 'credentials' } as const;

export const accountsApi = {
  signUp: endpoint({
    ...credentials,
    path: '/auth/sign-up',
    summary: 'Create an account and its Market',
    secret: true,
    body: z.object({
      email: Email,
      password: NewPassword,
      displayName: DisplayName,
      zip: Zip,
      acceptTerms: z.boolean('Accept the terms to continue').refine(Boolean, 'Accept the terms to continue'),
      location: Point.nullish(),
    }),
    reply: SignedIn,
  }),
  signIn: endpoint({
    ...credentials,
    path: '/auth/sign-in',
    summary: 'Sign in',
    secret: true,
    body: z.object({ email: Email, password: GivenPassword }),
    reply: SignedIn,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session and close its sockets',
    access: 'account',
  }),
  requestPasswordReset: endpoint({
    ...credentials,
    path: '/auth/forgot-password',
    summary: 'Email a link to /reset-password?token=…, if the address has an account',
    body: z.object({ email: Email }),
  }),
  resetPassword: endpoint({
    ...credentials,
    path: '/auth/reset-password',
    summary: 'Choose a new password with a reset token, ending every other session',
    secret: true,
    body: z.object({ token: z.string().max(200), password: NewPassword }),
    reply: SignedIn,
  }),
  changePassword: endpoint({
    ...credentials,
    path: '/me/password',
    summary: 'Change the password, ending every other session',
    access: 'account',
    secret: true,
    body: z.object({ currentPassword: GivenPassword, password: NewPassword }),
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read your account',
    access: 'account',
    reply: Account,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, ZIP or location. The location is stored only snapped to the grid',
    access: 'viewer',
    body: z.object({ displayName: DisplayName, zip: Zip, location: Point.nullable() }).partial(),
    reply: Account,
  }),
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account with all its records and files',
    access: 'account',
    secret: true,
  }),
  getZip: endpoint({
    method: 'GET',
    path: '/zips/:zip',
    summary: "Look up a ZIP's town, centroid and time zone",
    access: 'public',
    params: z.object({ zip: Zip }),
    reply: z.object({ zip: z.string(), area: z.string(), center: Point, timeZone: z.string() }),
  }),
};
