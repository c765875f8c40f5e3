export { UpdateListingsPage as default } from '@/features/updates';
