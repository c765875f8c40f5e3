export { SharePage as default } from '@/features/markets';
