export { DropsPage as default } from '@/features/markets';
