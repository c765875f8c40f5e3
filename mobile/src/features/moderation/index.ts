export { AppealAction } from './components/AppealAction';
export { SuspensionNotice } from './components/SuspensionNotice';
