export { GrowLogPage } from './components/GrowLogPage';
export { GrowLogsPage } from './components/GrowLogsPage';
