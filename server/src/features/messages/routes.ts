import { api, chatSocket } from '@market/contract';
import { route } from '../../platform/http/route';
import { socketMessage } from '../../platform/realtime/socket-message';
import { countUnread, listMessages, markRead } from './reading';
import { postMessage, sendDirections } from './sending';
import { listThreads, threadDetail } from './threads';

export const routes = [
  route(api.listThreads, (work, { user, query }) => listThreads(work, user.id, query.cursor)),
  route(api.countUnreadMessages, (work, { user }) => countUnread(work, user.id)),
  route(api.getThread, (work, { user, params }) => threadDetail(work, user, params.id)),
  route(api.listMessages, (work, { user, params, query }) => listMessages(work, user.id, params.id, query)),
  route(api.postMessage, (work, { user, params, body }) =>
    postMessage(work, { ...body, threadId: params.id, senderId: user.id }),
  ),
  route(api.sendDirections, (work, { user, params }) => sendDirections(work, user, params.id)),
  route(api.readThread, (work, { user, params, body }) => markRead(work, user.id, params.id, body.seq)),
];

export const socketMessages = [
  socketMessage(chatSocket.send, (work, { user, body }) => postMessage(work, { ...body, senderId: user.id })),
  socketMessage(chatSocket.read, (work, { user, body }) => markRead(work, user.id, body.threadId, body.seq)),
];
