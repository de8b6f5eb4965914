import {
  authorizationRequestSchema,
  biometricEnrollmentSchema,
  emptyResponseSchema,
  pinChangeSchema,
  pinRequestSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { disableBiometrics, enableBiometrics } from './biometrics.ts';
import { changePin } from './change-pin.ts';
import { completeSignUp } from './complete-sign-up.ts';
import { hashNewPin } from './new-pin.ts';
import { unlockApp, unlockSession } from './unlock-session.ts';

export function registerPinRoutes(server: Server, context: Context): void {
  server.post('/auth/pin', {
    config: { roles: ['newUser'] },
    schema: { summary: 'Set the first PIN', body: pinRequestSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      const session = getSession(request);
      await completeSignUp(context, session, await hashNewPin(context, session, request.body.pin));
      return {};
    },
  });

  server.post('/auth/unlock', {
    config: { roles: ['lockedUser', 'user'] },
    schema: { summary: 'Unlock this session', body: pinRequestSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await unlockSession(context, getSession(request), request.body.pin);
      return {};
    },
  });

  server.post('/auth/app-unlock', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Check the PIN or biometric token for the app lock',
      body: authorizationRequestSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await unlockApp(context, getSession(request), request.body.authorization);
      return {};
    },
  });

  server.put('/auth/pin', {
    config: { roles: ['user'] },
    schema: { summary: 'Change the PIN', body: pinChangeSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await changePin(context, getSession(request), request.body);
      return {};
    },
  });
}

export function registerBiometricRoutes(server: Server, context: Context): void {
  server.post('/auth/biometrics', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Issue a biometric token',
      body: pinRequestSchema,
      response: { 200: biometricEnrollmentSchema },
    },
    handler: (request) => enableBiometrics(context, getSession(request), request.body.pin),
  });

  server.delete('/auth/biometrics', {
    config: { roles: ['user'] },
    schema: { summary: 'Revoke the biometric token', response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await disableBiometrics(context, getSession(request));
      return {};
    },
  });
}
