import path from 'node:path';
import { execa } from 'execa';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');
export const PREVIEW_EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Builds the static preview that all browser tests share. */
export default async function exportPreview() {
  await execa('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
