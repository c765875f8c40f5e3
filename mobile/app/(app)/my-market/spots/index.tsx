export { SpotsPage as default } from '@/features/markets';
