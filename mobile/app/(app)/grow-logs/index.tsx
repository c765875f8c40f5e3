export { GrowLogsPage as default } from '@/features/grow-logs';
