import { configDefaults, defineConfig } from 'vitest/config';

const project = (name, include, options = {}) => ({
  test: {
    name,
    include,
    setupFiles: ['./tests/seed-properties.js'],
    testTimeout: 120_000,
    ...options,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('unit', ['{apps,packages}/*/src/**/*.test.ts'], {
        exclude: [...configDefaults.exclude, '**/*.postgres.test.ts'],
      }),
      project('postgres', ['apps/server/src/**/*.postgres.test.ts'], { hookTimeout: 120_000 }),
      project('reference', ['tests/reference/*.test.ts']),
      project('hermes', ['tests/hermes/*.test.ts']),
      project('package', ['tests/package/*.test.ts'], { hookTimeout: 1_800_000 }),
      project('native', ['tests/native/*.test.ts'], { hookTimeout: 1_800_000 }),
    ],
  },
});
