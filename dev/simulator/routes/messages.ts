import { phoneSchema } from '@wallet/api/schemas';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';

// An unescaped plus sign in a query string decodes to a space.
const phoneParameterSchema = z
  .string()
  .overwrite((phone) => phone.replace(/^ /, '+'))
  .pipe(phoneSchema);

export function registerMessageRoutes(simulator: Server, context: DevContext): void {
  simulator.get('/messages', {
    schema: { querystring: z.object({ phone: phoneParameterSchema.optional() }) },
    handler: (request) => ({ items: context.fakes.sms.listMessages(request.query.phone) }),
  });
}
