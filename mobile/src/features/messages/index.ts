export { MessagesButton } from './components/MessagesButton';
export { MessageAlerts } from './components/MessageAlerts';
