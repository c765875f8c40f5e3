export { SafetyLinks } from './components/SafetyLinks';
export { VisibilityWatcher } from './components/VisibilityWatcher';
