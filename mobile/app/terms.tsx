export { TermsPage as default } from '@/features/accounts';
