export { SignedInOnly, SignedOutOnly } from './gates';
export {
  currentAccount,
  endSession,
  saveAccount,
  signOut,
  startSession,
  useAccount,
  useFreshAccount,
  useSignedIn,
  wantedHref,
} from './session';
