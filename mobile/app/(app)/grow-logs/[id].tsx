export { GrowLogPage as default } from '@/features/grow-logs';
