export { RestockAlertAction } from './components/RestockAlertAction';
export { FollowingFeed } from './components/FollowingFeed';
