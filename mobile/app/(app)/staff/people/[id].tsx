export { PersonPage as default } from '@/features/moderation';
