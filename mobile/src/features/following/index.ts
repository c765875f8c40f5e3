export { FollowBar } from './components/FollowBar';
export { FollowedMarketRows } from './components/FollowedMarketRows';
export { FollowingFeed } from './components/FollowingFeed';
export { RestockAlertAction } from './components/RestockAlertAction';
export { FindMarketsPage } from './components/Suggestions';
export { FOLLOWING_READS } from './use-follow';
