export { NotebookPage as default } from '@/features/notebook';
