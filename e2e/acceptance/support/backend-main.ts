import { once } from 'node:events';
import { startBackendProcess } from '@wallet/dev/start-backend-process.ts';

// Jest cannot load the server's ES modules, so each worker forks this script and receives the addresses over IPC.
const { apiUrl, simulatorUrl, stop } = await startBackendProcess();
process.send({ apiUrl, simulatorUrl });
await once(process, 'disconnect');
await stop();
