export { PasswordPage as default } from '@/features/accounts';
