export { NotebookPage } from './components/NotebookPage';
