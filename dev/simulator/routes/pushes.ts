import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';

export function registerPushRoutes(simulator: Server, context: DevContext): void {
  simulator.get('/pushes', {
    schema: { querystring: z.object({ pushToken: z.string().optional() }) },
    handler: (request) => ({ items: context.fakes.push.listPushes(request.query.pushToken) }),
  });
}
