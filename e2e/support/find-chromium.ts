import { exitWithError } from '@wallet/server/exit-with-error.ts';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  return executablePath ?? exitWithError('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}
