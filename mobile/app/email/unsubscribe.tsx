export { UnsubscribePage as default } from '@/features/updates';
