export { PrivacyPage as default } from '@/features/accounts';
