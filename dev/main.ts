import { networkInterfaces } from 'node:os';
import QRCode from 'qrcode';
import { createConsoleCases } from './demo/console-cases.ts';
import { printSummary } from './print-summary.ts';
import { startBackend } from './start-backend.ts';
import { startMetro } from './start-metro.ts';
import { waitForStopSignal } from './wait-for-stop-signal.ts';
import { watchConsole } from './watch-console.ts';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((assignments) => assignments ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

const stopSignal = waitForStopSignal();
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
const backend = await startBackend({ lanAddress, loadExtraData: createConsoleCases });

const stopConsoleWatcher = watchConsole();
const phoneMetro = await startMetro({
  projectDirectory: 'apps/mobile',
  preferredPort: 8081,
  environment: {
    EXPO_PUBLIC_API_URL: `http://${lanAddress}:${new URL(backend.apiUrl).port}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  },
});
const previewMetro = await startMetro({
  projectDirectory: 'dev/preview',
  preferredPort: 8082,
  environment: { EXPO_PUBLIC_API_URL: backend.apiUrl },
});

// Expo prints its own QR code only when it owns the terminal.
const phoneUrl = `exp://${lanAddress}:${phoneMetro.port}`;
console.log(
  `\nScan with a phone that has Expo Go:\n\n${await QRCode.toString(phoneUrl, { type: 'terminal', small: true })}`,
);
printSummary(backend, {
  Phone: phoneUrl,
  Preview: `http://localhost:${previewMetro.port}`,
  Console: `${backend.apiUrl}/console/`,
});

await Promise.race([stopSignal, phoneMetro.exit, previewMetro.exit]);
await Promise.all([phoneMetro.stop(), previewMetro.stop(), stopConsoleWatcher(), backend.stop()]);
