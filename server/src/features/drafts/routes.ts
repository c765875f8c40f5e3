import { api } from '@market/contract';
import { wholeList } from '../../platform/db/cursor';
import { route, slowRoute } from '../../platform/http/route';
import { listingById } from '../listings';
import { keepCrop, stageCrop } from './cropping';
import { proposeFromPhoto, saveProposal } from './from-photo';
import { readPriceList, savePriceList } from './from-price-list';
import { goods } from './goods';
import { presentDraft, presentDrafts } from './present';
import { publishDraft } from './publishing';
import { mergeDrafts, reviseDraft, writeDraft } from './revising';
import { openDrafts, ownDraft, setDraftStatus } from './store';

export const routes = [
  slowRoute(
    api.draftFromPhoto,
    (work, { user, body }) => proposeFromPhoto(work, user, body.photoKey),
    async (work, { user }, proposal) => presentDraft(work, user, await saveProposal(work, proposal)),
  ),
  route(api.writeDraft, async (work, { user, body }) =>
    presentDraft(work, user, await writeDraft(work, user, body)),
  ),

  slowRoute(
    api.readPriceList,
    (work, { user, body }) => readPriceList(work, user, body.photoKey),
    async (work, { user, body }, priceList) => {
      if (body.replacesDraftId) await setDraftStatus(work, user.id, body.replacesDraftId, 'discarded');
      const drafts = await presentDrafts(work, user, await savePriceList(work, user, priceList));
      return { drafts, unreadable: drafts.length === 0 };
    },
  ),

  route(api.listDrafts, async (work, { user, query }) => {
    const page = await openDrafts(work, user.id, query.cursor);
    return { ...page, items: await presentDrafts(work, user, page.items) };
  }),
  route(api.getDraft, async (work, { user, params }) =>
    presentDraft(work, user, await ownDraft(work, user.id, params.id)),
  ),

  route(api.reviseDraft, async (work, { user, params, body }) =>
    presentDraft(work, user, await reviseDraft(work, user, params.id, body)),
  ),
  slowRoute(
    api.cropDraft,
    (work, { user, params, body }) => stageCrop(work, user.id, params.id, body),
    async (work, { user, params, body }, staged) =>
      presentDraft(work, user, await keepCrop(work, user.id, params.id, body.photoKey, staged)),
  ),
  route(api.mergeDrafts, async (work, { user, params, body }) =>
    presentDraft(work, user, await mergeDrafts(work, user, params.id, body.draftIds)),
  ),
  route(api.discardDraft, async (work, { user, params }) =>
    presentDraft(work, user, await setDraftStatus(work, user.id, params.id, 'discarded')),
  ),
  route(api.restoreDraft, async (work, { user, params }) =>
    presentDraft(work, user, await setDraftStatus(work, user.id, params.id, 'open')),
  ),

  route(api.publishDraft, async (work, { user, params, body }) =>
    listingById(work, user, await publishDraft(work, user, params.id, body ?? {})),
  ),

  route(api.listCatalogue, (work) =>
    wholeList(goods.of(work).items.map((item) => ({ ...item, guidePriceCents: item.guidePrice.cents }))),
  ),
];
