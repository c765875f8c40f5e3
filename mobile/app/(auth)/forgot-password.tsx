export { RequestResetPage as default } from '@/features/accounts';
