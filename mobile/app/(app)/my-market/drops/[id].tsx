export { DropEditorPage as default } from '@/features/markets';
