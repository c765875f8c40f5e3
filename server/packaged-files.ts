import { join } from 'node:path';

// This file and its bundled copies in dist/ both sit one folder below the package's root.
const packageRoot = join(import.meta.dirname, '..');

/** A built file: a worker, the migrations or the web app. */
export const builtFile = (...path: string[]) => join(packageRoot, 'dist', ...path);

/** A file of data/, such as the catalogue. */
export const dataFile = (...path: string[]) => join(packageRoot, 'data', ...path);
