import { eq, sql, type SQL } from 'drizzle-orm';
import { conflict } from '../../platform/http/refusals';
import { spotMoved, spotRemoving } from '../markets';
import { usesMedia } from '../media';
import { placeAt } from './posting';
import { listings, permits } from './tables';
import { listingOpens } from './visibility';

const inListing = (key: SQL, shown = sql`true`) =>
  sql`exists (select from ${listings} where ${listings.photos} @> array[${key}] and ${shown})`;
const inPermit = (key: SQL) => sql`exists (select from ${permits} where ${permits.fileKey} = ${key})`;

export const listeners = [
  usesMedia({
    holds: (key) => inListing(key),
    shows: (key, viewer, { now }) => inListing(key, listingOpens(viewer, now)),
  }),
  usesMedia({
    holds: inPermit,
    shows: (key, viewer) => (viewer.role === 'moderator' ? inPermit(key) : undefined),
  }),

  spotMoved.on(({ db }, spot) =>
    db.update(listings).set(placeAt(spot)).where(eq(listings.pickupSpotId, spot.id)),
  ),

  spotRemoving.on(async ({ db }, spot) => {
    if (await db.$count(listings, eq(listings.pickupSpotId, spot.id))) {
      throw conflict('spot_in_use', 'Listings still use this spot. Move or delete them first.');
    }
  }),
];
