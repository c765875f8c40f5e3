export { LookUpPage as default } from '@/features/moderation';
