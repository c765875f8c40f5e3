export { SafetyIcons, SafetyLinks } from './components/SafetyLinks';
export { BlockedPage } from './components/BlockedPage';
export { OwnReportsPage } from './components/OwnReportsPage';
export { SafetySheets } from './components/SafetySheets';
export { VisibilityWatcher } from './components/VisibilityWatcher';
