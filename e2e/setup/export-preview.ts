import { test } from '@playwright/test';
import { execa } from 'execa';
import { PREVIEW_DIRECTORY } from '../support/fixtures.ts';

test('exports the preview that all phone tests share', async () => {
  await execa('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
