import { emptyResponseSchema, kycRequestSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { MAX_PHOTO_BYTES } from './sanitize-photo.ts';
import { submitKyc } from './submit-kyc.ts';

/** Two photos in Base64, which adds a third, and the other fields. */
const BODY_LIMIT_BYTES = 3 * MAX_PHOTO_BYTES;

export function registerKycRoutes(server: Server, context: Context): void {
  server.post('/kyc', {
    config: { roles: ['newUser', 'user'] },
    bodyLimit: BODY_LIMIT_BYTES,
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
