import { randomUUID } from 'node:crypto';
import { snapToGrid, type Point } from '@market/contract';
import { eq } from 'drizzle-orm';
import { found, Refused } from '../../platform/http/refusals';
import type { Viewer, Work } from '../../platform/work';
import { placeOfZip, requireInUs } from '../places';
import { isSuspended } from './sessions';
import { accountCreated, type User } from './signals';
import { blocks, users } from './tables';

interface Profile {
  displayName?: string;
  zip?: string;
  location?: Point | null;
}

function profileColumns({ displayName, zip, location }: Profile) {
  if (zip) placeOfZip(zip);
  if (location) requireInUs(location, 'location');
  const point = location && snapToGrid(location);
  return {
    displayName,
    zip,
    ...(point !== undefined && { approxLat: point?.lat ?? null, approxLng: point?.lng ?? null }),
  };
}

export async function createAccount(
  work: Work,
  account: Pick<User, 'email' | 'passwordHash' | 'role' | 'displayName' | 'zip'> & Profile,
) {
  const { email, passwordHash, role, displayName, zip } = account;
  const marketId = role === 'neighbor' ? randomUUID() : null;
  const [user] = await work.db
    .insert(users)
    .values({
      ...profileColumns(account),
      email,
      passwordHash,
      role,
      displayName,
      zip,
      marketId,
      createdAt: work.now,
    })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    const message = 'That email already has an account. Sign in instead';
    throw new Refused(409, 'email_taken', message, { fields: { email: message } });
  }
  await accountCreated.raise(work, user);
  return user;
}

export async function userById(work: Work, id: string) {
  const [user] = await work.db.select().from(users).where(eq(users.id, id));
  return found(user, 'account');
}

export async function updateProfile(work: Work, id: string, profile: Profile) {
  const [user] = await work.db
    .update(users)
    .set({ id, ...profileColumns(profile) })
    .where(eq(users.id, id))
    .returning();
  return found(user, 'account');
}

export async function presentAccount(work: Work, user: User) {
  const { area, center } = placeOfZip(user.zip);
  const blocked = await work.db
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, user.id));
  return {
    ...user,
    area,
    zipCenter: center,
    blockedIds: blocked.map(({ id }) => id),
    suspended: isSuspended(user, work.now),
  };
}

/** The viewer's own snapped point, when they share one. */
export const locationOf = ({
  approxLat: lat,
  approxLng: lng,
}: Pick<Viewer, 'approxLat' | 'approxLng'>): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

/** Where a radius is measured from: the viewer's point, or else their ZIP's centroid. */
export const originOf = (viewer: Pick<Viewer, 'approxLat' | 'approxLng' | 'zip'>): Point =>
  locationOf(viewer) ?? placeOfZip(viewer.zip).center;
