export { FindMarketsPage as default } from '@/features/following';
