export { RequestsPage as default } from '@/features/claims';
