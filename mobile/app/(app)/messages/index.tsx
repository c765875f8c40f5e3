export { ThreadsPage as default } from '@/features/messages';
