import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium.ts';

export default defineConfig({
  globalSetup: './support/export-preview.ts',
  globalTeardown: './support/write-screenshot-index.ts',
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: { locale: 'en-US' } },
    { name: 'screenshots-en', testDir: 'screens', use: { locale: 'en-US', deviceScaleFactor: 2 } },
    { name: 'screenshots-es', testDir: 'screens', use: { locale: 'es-SV', deviceScaleFactor: 2, colorScheme: 'dark' } },
  ],
});
