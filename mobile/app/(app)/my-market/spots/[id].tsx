export { SpotPage as default } from '@/features/markets';
