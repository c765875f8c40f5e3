import type { Feature } from '../../platform/feature';
import { listeners } from './listeners';
import { routes } from './routes';

export const growLogsFeature: Feature = { routes, listeners };
