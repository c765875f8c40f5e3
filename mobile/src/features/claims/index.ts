export { ClaimAction } from './components/ClaimAction';
export { ClaimWatcher } from './components/ClaimWatcher';
export { IncomingClaims } from './components/IncomingClaims';
export { RequestsPage } from './components/RequestsPage';
export { AccountAge } from './components/AccountAge';
export { SentAndReceived } from './components/SentAndReceived';
