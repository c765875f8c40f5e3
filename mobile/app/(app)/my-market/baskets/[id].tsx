export { BasketEditorPage as default } from '@/features/markets';
