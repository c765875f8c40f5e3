import { api, MARKET_CATEGORIES } from '@market/contract';
import { wholeList } from '../../platform/db/cursor';
import { route, slowRoute } from '../../platform/http/route';
import { stagePhotoOrPdf } from '../media';
import { deleteListing, stepListing } from './changes';
import { browse } from './feed';
import { mapPins } from './map';
import { ownListings } from './own-listings';
import { addPermit, permitsOf } from './permits';
import { editListing, postListing } from './posting';
import { listingById } from './present';

export const routes = [
  route(api.listCategories, () => wholeList(MARKET_CATEGORIES)),
  route(api.browseListings, (work, { user, query }) => browse(work, user, query)),
  route(api.mapListings, async (work, { user, query }) => wholeList(await mapPins(work, user, query))),
  route(api.listOwnListings, (work, { user, query }) => ownListings(work, user, query)),
  route(api.getListing, (work, { user, params }) => listingById(work, user, params.id)),

  route(api.createListing, async (work, { user, body }) =>
    listingById(work, user, (await postListing(work, user, body)).id),
  ),

  route(api.updateListing, async (work, { user, params, body }) => {
    await editListing(work, user, params.id, body);
    return listingById(work, user, params.id);
  }),

  route(api.renewListing, async (work, { user, params }) => {
    await stepListing(work, params.id, { kind: 'renew' }, user.id);
    return listingById(work, user, params.id);
  }),

  route(api.deleteListing, (work, { user, params }) => deleteListing(work, user.id, params.id)),

  slowRoute(
    api.uploadPermit,
    (work, { file }) => stagePhotoOrPdf(work, file),
    (work, { user, form }, staged) => addPermit(work, user.id, staged, form),
  ),
  route(api.listPermits, async (work, { user }) => wholeList(await permitsOf(work, user.id))),
];
