export { MessageAlerts } from './components/MessageAlerts';
export { MessagesButton } from './components/MessagesButton';
export { ThreadPage } from './components/ThreadPage';
export { ThreadsPage } from './components/ThreadsPage';
