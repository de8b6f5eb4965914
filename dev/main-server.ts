import { printSummary } from './print-summary.ts';
import { startBackend } from './start-backend.ts';
import { waitForStopSignal } from './wait-for-stop-signal.ts';

const stopSignal = waitForStopSignal();
const backend = await startBackend();
printSummary(backend);

await stopSignal;
await backend.stop();
