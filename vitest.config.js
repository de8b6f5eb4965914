import { defaultExclude, defineConfig } from 'vitest/config';

/** Node loads the source itself, once per worker. Vitest loads only the tests and their helpers. */
const SOURCE_FILES = /\/(apps\/server\/src|dev|packages\/\w+\/src)\/(?!.*\.test\.ts$)/;

export default defineConfig({
  test: {
    isolate: false,
    maxWorkers: '100%',
    server: { deps: { external: [SOURCE_FILES] } },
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
          setupFiles: 'apps/server/test/reset-modules.ts',
          // No test stops PostgreSQL, so a commit need not wait for the disk.
          env: { PGOPTIONS: '-c synchronous_commit=off' },
        },
      },
      // The simulation runs alone, because its four processes use half of PostgreSQL's default connection limit.
      { extends: true, test: { name: 'faults', include: ['dev/faults/**/*.test.ts'], sequence: { groupOrder: 1 } } },
    ],
  },
});
