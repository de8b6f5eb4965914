import {
  activationRequestSchema,
  activationSchema,
  activationStartSchema,
  consoleSessionSchema,
  newConsoleSessionSchema,
  OPERATOR_ROLES,
  operatorSignInSchema,
  passwordChangeSchema,
} from '@wallet/api/console';
import { emptyResponseSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { completeActivation, startActivation } from './activation.ts';
import { changePassword, describeSession, signOut } from './own-account.ts';
import { signIn } from './sign-in.ts';

export function registerOperatorSignInRoutes(server: Server, context: Context): void {
  server.post('/session', {
    config: { roles: 'public' },
    schema: { summary: 'Sign in an operator', body: operatorSignInSchema, response: { 200: newConsoleSessionSchema } },
    handler: (request) => signIn(context, request.body, request.ip),
  });

  server.post('/activation/start', {
    config: { roles: 'public' },
    schema: { summary: 'Open an invitation', body: activationStartSchema, response: { 200: activationSchema } },
    handler: (request) => startActivation(context, request.body.activationToken, request.ip),
  });

  server.post('/activation/complete', {
    config: { roles: 'public' },
    schema: {
      summary: 'Set an invited operator’s password and TOTP secret',
      body: activationRequestSchema,
      response: { 200: newConsoleSessionSchema },
    },
    handler: (request) => completeActivation(context, request.body, request.ip),
  });
}

export function registerOperatorSessionRoutes(server: Server, context: Context): void {
  server.get('/session', {
    config: { roles: OPERATOR_ROLES },
    schema: { summary: 'Get the operator’s session', response: { 200: consoleSessionSchema } },
    handler: (request) => describeSession(context, getOperator(request)),
  });

  server.post('/session/renew', {
    config: { roles: OPERATOR_ROLES },
    schema: { summary: 'Restart the idle timeout', response: { 200: consoleSessionSchema } },
    // The authentication has restarted it, as for every POST.
    handler: (request) => describeSession(context, getOperator(request)),
  });

  server.delete('/session', {
    config: { roles: OPERATOR_ROLES },
    schema: { summary: 'Sign out an operator', response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await signOut(context, getOperator(request));
      return {};
    },
  });

  server.put('/password', {
    config: { roles: OPERATOR_ROLES },
    schema: { summary: 'Change the password', body: passwordChangeSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await changePassword(context, getOperator(request), request.body);
      return {};
    },
  });
}
