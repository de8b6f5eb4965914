import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium.ts';

// Playwright sets FORCE_COLOR in its workers, and Node prints a warning in each process that has both variables.
delete process.env.NO_COLOR;

const LIGHT_ENGLISH = { locale: 'en-US' };
const DARK_SPANISH = { locale: 'es-SV', colorScheme: 'dark' };

/** A build that runs only if a selected project depends on it. */
function defineSetupProject(name) {
  return { name, testDir: 'setup', testMatch: `${name}.ts`, timeout: 0 };
}

function definePhoneProject(name, testDir, options) {
  return {
    name,
    testDir,
    dependencies: ['export-preview'],
    use: { viewport: { width: 390, height: 844 }, ...options },
  };
}

/** The browser's time zone is not the country's, which the console must display regardless. */
function defineConsoleProject(name, testDir, options) {
  const use = { viewport: { width: 1440, height: 900 }, timezoneId: 'Asia/Tokyo', ...options };
  return { name, testDir, dependencies: ['build-console'], use };
}

export default defineConfig({
  globalTeardown: './support/write-screenshot-index.ts',
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] },
  },
  projects: [
    defineSetupProject('export-preview'),
    definePhoneProject('flows', 'flows', LIGHT_ENGLISH),
    definePhoneProject('screenshots-en', 'screens', { ...LIGHT_ENGLISH, deviceScaleFactor: 2 }),
    definePhoneProject('screenshots-es', 'screens', { ...DARK_SPANISH, deviceScaleFactor: 2 }),
    defineSetupProject('build-console'),
    // A second worker would start its own backend and browser, which adds about 40% to the CPU time.
    { ...defineConsoleProject('console', 'console/flows', LIGHT_ENGLISH), workers: 1 },
    defineConsoleProject('screenshots-console-en', 'console/screens', LIGHT_ENGLISH),
    defineConsoleProject('screenshots-console-es', 'console/screens', DARK_SPANISH),
  ],
});
