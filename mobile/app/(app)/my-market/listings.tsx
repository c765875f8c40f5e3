export { OwnListingsPage as default } from '@/features/markets';
