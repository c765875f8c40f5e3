export { ClaimAction } from './components/ClaimAction';
export { IncomingClaims } from './components/IncomingClaims';
