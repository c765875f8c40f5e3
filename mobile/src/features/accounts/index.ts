export { SignInPage } from './components/SignInPage';
export { SignUpPage } from './components/SignUpPage';
export { AccountWatcher } from './components/AccountWatcher';
