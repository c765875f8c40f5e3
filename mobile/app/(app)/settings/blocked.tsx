export { BlockedPage as default } from '@/features/safety';
