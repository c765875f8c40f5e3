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
} from './session';
