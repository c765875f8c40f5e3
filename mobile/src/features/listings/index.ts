export { ListingCover, Price, StatusTag, TypeBadge } from './components/badges';
export { ListingCard, ListingRow, ListingSkeletons } from './components/ListingCard';
export { LISTING_READS } from './reads';
export { NewSpotSheet } from './spots/NewSpotSheet';
export { PinPicker } from './spots/PinPicker';
export { SpotChooser } from './spots/SpotChooser';
export { CATEGORY_CHOICES, priceText, STATUS_WORDS, TYPE_WORDS } from './wording';
export { ListingWatcher } from './components/ListingWatcher';
