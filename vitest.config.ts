import { defineConfig } from 'vitest/config';

const project = (name: string, database: string, include: string[], exclude: string[] = []) => ({
  test: {
    name,
    include,
    exclude,
    globalSetup: [`server/test/set-up-${database}.ts`],
    setupFiles: ['server/test/seed-properties.ts'],
    isolate: false,
    testTimeout: name === 'full' ? 600_000 : 60_000,
    hookTimeout: name === 'full' ? 600_000 : 120_000,
  },
});

const NEEDS_POSTGRES = '**/*.postgres.test.ts';
const NEEDS_MODELS_OR_PROCESSES = '**/*.full.test.ts';

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      project(
        'embedded',
        'embedded',
        ['{contract,server}/**/*.test.ts'],
        [NEEDS_POSTGRES, NEEDS_MODELS_OR_PROCESSES],
      ),
      project('postgres', 'postgres', ['server/**/*.test.ts'], [NEEDS_MODELS_OR_PROCESSES]),
      project('full', 'embedded', [`server/${NEEDS_MODELS_OR_PROCESSES}`]),
    ],
  },
});
