import { api } from '@market/contract';
import { route } from '../../platform/http/route';
import { ownReports } from '../moderation';
import { block, listBlocked, previewBlock, unblock } from './blocks';
import { reportCopy } from './report-copy';
import { report } from './reports';

export const routes = [
  route(api.listBlocks, (work, { user, query }) => listBlocked(work, user.id, query.cursor)),
  route(api.previewBlock, (work, { user, params }) => previewBlock(work, user.id, params.userId)),
  route(api.blockUser, (work, { user, params }) => block(work, user.id, params.userId)),
  route(api.unblockUser, (work, { user, params }) => unblock(work, user.id, params.userId)),
  route(api.createReport, (work, { user, body }) => report(work, user, body)),
  route(api.listOwnReports, (work, { user, query }) => ownReports(work, user.id, query.cursor)),
  route(api.getReportCopy, (work, { user, params }) => reportCopy(work, user.id, params.id)),
];
