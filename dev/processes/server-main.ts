import { createServer } from '@wallet/server/create-server.ts';
import { detectRestore } from '@wallet/server/features/pauses/index.ts';
import { createChildContext } from './child-context.ts';

const context = await createChildContext();
await detectRestore(context, { isStartup: true });
const server = await createServer(context);
process.send?.({ url: await server.listen({ host: '127.0.0.1', port: 0 }) });
