import { getTableColumns } from 'drizzle-orm';
import { listings } from './tables';

const { position: _position, search: _search, ...columns } = getTableColumns(listings);

/** Every column but those that only the indexes read. */
export const listingColumns = columns;
export type ListingRow = Omit<typeof listings.$inferSelect, 'position' | 'search'>;
