import {
  emptyResponseSchema,
  newSessionSchema,
  sessionStatusSchema,
  signInCodeRequestSchema,
  terminalSelectionSchema,
  verifyCodeRequestSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import { revokeSession, SESSION_ROLES } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import type { Server } from '../../http/server.ts';
import { openOwnWallet, openTerminal } from '../terminals/index.ts';
import { getSessionStatus, reloadSessionStatus } from './get-session-status.ts';
import { registerBiometricRoutes, registerPinRoutes } from './pin-routes.ts';
import { sendSignInCode } from './send-sign-in-code.ts';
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

function registerCashierModeRoutes(server: Server, context: Context): void {
  server.put('/auth/session/terminal', {
    config: { roles: SESSION_ROLES },
    schema: {
      summary: 'Make this a cashier session at a terminal',
      body: terminalSelectionSchema,
      response: { 200: sessionStatusSchema },
    },
    handler: async (request) => {
      await openTerminal(context, getSession(request), request.body.terminalId);
      return reloadSessionStatus(context, getSession(request));
    },
  });

  server.delete('/auth/session/terminal', {
    config: { roles: SESSION_ROLES },
    schema: { summary: 'Switch from the terminal to the own wallet', response: { 200: sessionStatusSchema } },
    handler: async (request) => {
      await openOwnWallet(context, getSession(request));
      return reloadSessionStatus(context, getSession(request));
    },
  });
}

export function registerSignInRoutes(server: Server, context: Context): void {
  registerSessionRoutes(server, context);
  registerCashierModeRoutes(server, context);
  registerPinRoutes(server, context);
  registerBiometricRoutes(server, context);
}
