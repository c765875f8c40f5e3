import type { AIDraft, CatalogueEntry } from '@market/contract';
import type { Naming } from './card';

type Alternative = AIDraft['alternatives'][number];

export const namingOf = ({ otherNames: _, ...item }: CatalogueEntry): Naming => ({ item });

/** Without the catalogue on the device, the server's reply fills in the rest. */
export function namingFor(
  { itemId, title, categoryId }: Alternative,
  catalogue: CatalogueEntry[] = [],
): Naming {
  const entry = catalogue.find(({ id }) => id === itemId);
  return entry
    ? namingOf(entry)
    : { item: { id: itemId, title, categoryId, description: '', units: [], guidePriceCents: null } };
}
