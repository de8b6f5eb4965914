import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'console', include: ['apps/admin/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts', 'dev/**/*.test.ts'],
          exclude: [...defaultExclude, 'dev/faults/**'],
          globalSetup: 'apps/server/test/global-setup.ts',
        },
      },
      // The simulation runs alone, because its four processes use half of PostgreSQL's default connection limit.
      { extends: true, test: { name: 'faults', include: ['dev/faults/**/*.test.ts'], sequence: { groupOrder: 1 } } },
    ],
  },
});
