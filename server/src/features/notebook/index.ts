import type { Feature } from '../../platform/feature';
import { routes } from './routes';

export const notebookFeature: Feature = { routes };

export { recordOrderSale } from './entries';
export { ledgerTotals, type Days } from './totals';
