export { DeskPage as default } from '@/features/moderation';
