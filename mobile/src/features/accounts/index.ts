export { SignInPage } from './components/SignInPage';
export { SignUpPage } from './components/SignUpPage';
export { AccountWatcher } from './components/AccountWatcher';
export { DeleteAccountPage } from './components/DeleteAccountPage';
export { NewPasswordPage, PasswordPage, RequestResetPage } from './components/password-pages';
export { PrivacyPage, TermsPage } from './components/policy-pages';
export { ProfilePage } from './components/ProfilePage';
export { SettingsPage } from './components/SettingsPage';
