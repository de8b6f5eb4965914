import { createServer } from '@wallet/server/create-server.ts';
import { createChildContext } from './child-context.ts';

const server = await createServer(await createChildContext());
process.send?.({ url: await server.listen({ host: '127.0.0.1', port: 0 }) });
