import {
  biometricEnrollmentSchema,
  emptyResponseSchema,
  newSessionSchema,
  pinRequestSchema,
  sessionStatusSchema,
  signInCodeRequestSchema,
  verifyCodeRequestSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import { revokeSession, SESSION_ROLES } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import type { Server } from '../../http/server.ts';
import { disableBiometrics, enableBiometrics } from './biometrics.ts';
import { getSessionStatus } from './get-session-status.ts';
import { sendSignInCode } from './send-sign-in-code.ts';
import { setPin } from './set-pin.ts';
import { unlockSession } from './unlock-session.ts';
import { verifySignInCode } from './verify-sign-in-code.ts';

function registerSessionRoutes(server: Server, context: Context): void {
  server.post('/auth/code', {
    config: { roles: 'public' },
    schema: { summary: 'Send a sign-in code', body: signInCodeRequestSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await sendSignInCode(context, { ...request.body, ipAddress: request.ip, language: getRequestLanguage(request) });
      return {};
    },
  });

  server.post('/auth/verify', {
    config: { roles: 'public' },
    schema: {
      summary: 'Exchange a code for a session',
      body: verifyCodeRequestSchema,
      response: { 200: newSessionSchema },
    },
    handler: (request) => verifySignInCode(context, request.body, request.ip),
  });

  server.get('/auth/session', {
    config: { roles: SESSION_ROLES },
    schema: { summary: 'Get the next step of this session', response: { 200: sessionStatusSchema } },
    handler: (request) => getSessionStatus(context, getSession(request)),
  });

  server.delete('/auth/session', {
    config: { roles: SESSION_ROLES },
    schema: { summary: 'Sign out', response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await revokeSession(context.database, getSession(request).id);
      return {};
    },
  });
}

function registerPinRoutes(server: Server, context: Context): void {
  server.post('/auth/pin', {
    config: { roles: ['newUser'] },
    schema: { summary: 'Set the first PIN', body: pinRequestSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await setPin(context, getSession(request), request.body.pin);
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

export function registerSignInRoutes(server: Server, context: Context): void {
  registerSessionRoutes(server, context);
  registerPinRoutes(server, context);
}
