export { UpdatesButton } from './components/UpdatesButton';
export { UpdateAlerts } from './components/UpdateAlerts';
