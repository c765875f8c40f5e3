export { ItemReviewPage as default } from '@/features/moderation';
