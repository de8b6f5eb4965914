import path from 'node:path';
import { test } from '@playwright/test';
import { execa } from 'execa';

test('builds the console that every backend serves', async () => {
  await execa('npm', ['run', 'build:console'], { cwd: path.join(import.meta.dirname, '../..') });
});
