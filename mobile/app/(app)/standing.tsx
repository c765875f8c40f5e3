export { StandingPage as default } from '@/features/moderation';
