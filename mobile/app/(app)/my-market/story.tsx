export { StoryPage as default } from '@/features/markets';
