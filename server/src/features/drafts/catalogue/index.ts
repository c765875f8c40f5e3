export type { CatalogueItem } from './item';
export { loadCatalogue } from './load';
export { itemNamedIn } from './names';
