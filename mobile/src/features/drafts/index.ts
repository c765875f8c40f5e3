export { AskPage } from './components/AskPage';
export { BatchRunner } from './runner';
