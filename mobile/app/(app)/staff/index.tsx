export { QueuePage as default } from '@/features/moderation';
