import type { Feature } from '../../platform/feature';
import { expireListings } from './expiry';
import { listeners } from './listeners';
import { recallLapsedPermits } from './permits';
import { routes } from './routes';

export const listingsFeature: Feature = { routes, listeners, sweeps: [expireListings, recallLapsedPermits] };

export {
  deleteListingsOf,
  listingChanged,
  listingDeleting,
  lockListing,
  stepListing,
  type ListingCause,
} from './changes';
export { statusAt, type LifeStep } from './life-cycle';
export { chordFrom, listingWithin } from './nearby';
export { onShelf } from './own-listings';
export { permitExpired } from './permits';
export { editListing, postListing, type ListingEdit } from './posting';
export { listingById, listingsByIds, presentListings, type ShownListing } from './present';
export { listingColumns, type ListingRow } from './row';
export { listingMentions } from './search-words';
export { listings, permits } from './tables';
export { listingOnOffer, listingOpens } from './visibility';
