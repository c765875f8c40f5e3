export { MapPage as default } from '@/features/listings';
