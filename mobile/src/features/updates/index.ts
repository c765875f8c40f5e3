export { AlertChoices } from './components/AlertChoices';
export { ConfirmEmailPage, UnsubscribePage } from './components/EmailLinkPages';
export { UpdateAlerts } from './components/UpdateAlerts';
export { UpdateListingsPage } from './components/UpdateListingsPage';
export { UpdatesButton } from './components/UpdatesButton';
export { UpdatesPage } from './components/UpdatesPage';
