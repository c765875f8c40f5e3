export { PlannerPage } from './components/PlannerPage';
