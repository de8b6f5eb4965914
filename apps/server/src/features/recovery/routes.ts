import {
  authorizationRequestSchema,
  pinRequestSchema,
  recoveryRequestSchema,
  recoverySchema,
  recoveryStateSchema,
  sessionStatusSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { PHOTO_BODY_LIMIT_BYTES } from '../kyc/index.ts';
import { reloadSessionStatus } from '../sign-in/index.ts';
import { cancelSignUp } from './cancel-sign-up.ts';
import { completeRecovery } from './complete-recovery.ts';
import { findRecovery } from './recoveries.ts';
import { submitRecovery } from './submit-recovery.ts';

export function registerRecoveryRoutes(server: Server, context: Context): void {
  server.post('/recovery', {
    config: { roles: ['newUser', 'lockedUser'] },
    bodyLimit: PHOTO_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Request a PIN reset, or the move of an account to this number',
      body: recoveryRequestSchema,
      response: { 200: recoverySchema },
    },
    handler: (request) => submitRecovery(context, getSession(request), request.body),
  });

  server.post('/recovery/cancel-sign-up', {
    config: { roles: ['newUser', 'user'] },
    schema: {
      summary: 'Cancel a rejected sign-up, so that an account can move to this number',
      body: authorizationRequestSchema,
      response: { 200: sessionStatusSchema },
    },
    handler: async (request) => {
      await cancelSignUp(context, getSession(request), request.body.authorization);
      return reloadSessionStatus(context, getSession(request));
    },
  });

  server.get('/recovery', {
    config: { roles: ['newUser', 'lockedUser', 'user'] },
    schema: { summary: 'Get this session’s recovery request', response: { 200: recoveryStateSchema } },
    handler: async (request) => ({ recovery: await findRecovery(context, getSession(request)) }),
  });

  server.post('/recovery/pin', {
    config: { roles: ['newUser', 'lockedUser'] },
    schema: {
      summary: 'Set the new PIN after an approval',
      body: pinRequestSchema,
      response: { 200: sessionStatusSchema },
    },
    handler: async (request) => {
      await completeRecovery(context, getSession(request), request.body.pin);
      return reloadSessionStatus(context, getSession(request));
    },
  });
}
