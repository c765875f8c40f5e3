import type { Feature } from '../../platform/feature';
import { lapsePassedWindows } from './closing';
import { listeners } from './listeners';
import { routes } from './routes';

export const ordersFeature: Feature = { routes, listeners, sweeps: [lapsePassedWindows] };

export { acceptedBuyers, orderSeenBy } from './reading';
