import { createWorker } from '@wallet/server/create-worker.ts';
import { createChildContext } from './child-context.ts';

await createWorker(await createChildContext());
process.send?.({});
