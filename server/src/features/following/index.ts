import type { Feature } from '../../platform/feature';
import { roomsOfFollower } from './audience';
import { tellOfDueDrops } from './drop-news';
import { listeners } from './listeners';
import { forgetOldEvents } from './market-updates';
import { routes } from './routes';

export const followingFeature: Feature = {
  routes,
  listeners,
  rooms: roomsOfFollower,
  sweeps: [tellOfDueDrops, forgetOldEvents],
};

export { follow, followerCount, followLevel, levelOf, unfollow } from './follows';
export { follows } from './tables';
export { unseenCount } from './view';
