import { emptyResponseSchema, kycRequestSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { PHOTO_BODY_LIMIT_BYTES } from './stored-photos.ts';
import { submitKyc } from './submit-kyc.ts';

export function registerKycRoutes(server: Server, context: Context): void {
  server.post('/kyc', {
    config: { roles: ['newUser', 'user'] },
    bodyLimit: PHOTO_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Submit identity details and photos',
      body: kycRequestSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await submitKyc(context, getSession(request), request.body);
      return {};
    },
  });
}
