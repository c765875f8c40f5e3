export { OutboxRunner } from './components/OutboxRunner';
export { OutboxSummary } from './components/OutboxSummary';
