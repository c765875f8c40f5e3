export { flagInListing, flagInText } from './screen';
