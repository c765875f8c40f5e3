export { ConfirmEmailPage as default } from '@/features/updates';
