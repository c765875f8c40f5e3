export { ThreadPage as default } from '@/features/messages';
