export { BasketsPage as default } from '@/features/markets';
