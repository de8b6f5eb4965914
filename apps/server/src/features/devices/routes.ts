import {
  authorizationRequestSchema,
  buildPageSchema,
  deviceSchema,
  emptyResponseSchema,
  idParamsSchema,
  pushRegistrationSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { listDevices, revokeDevice } from './devices.ts';
import { registerPushToken, removePushToken } from './push-tokens.ts';

export function registerDeviceRoutes(server: Server, context: Context): void {
  server.get('/devices', {
    config: { roles: ['user'] },
    schema: { summary: 'List the signed-in devices', response: { 200: buildPageSchema(deviceSchema) } },
    handler: (request) => listDevices(context, getSession(request)),
  });

  server.post('/devices/:id/revoke', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Sign a device out',
      params: idParamsSchema,
      body: authorizationRequestSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await revokeDevice(context, getSession(request), { ...request.body, deviceId: request.params.id });
      return {};
    },
  });

  server.put('/push-token', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Receive notifications on this device',
      body: pushRegistrationSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await registerPushToken(context, getSession(request), request.body);
      return {};
    },
  });

  server.delete('/push-token', {
    config: { roles: ['user'] },
    schema: { summary: 'Stop notifications on this device', response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await removePushToken(context, getSession(request));
      return {};
    },
  });
}
