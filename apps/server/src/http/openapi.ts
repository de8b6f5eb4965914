import swagger from '@fastify/swagger';
import { errorBodySchema } from '@wallet/api/schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Server } from './server.ts';

/** Serves `/openapi.json`, generated from the schemas and roles of the routes that are registered afterwards. */
export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bitcoin Dollar Wallet API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const roles = input.route.config?.roles ?? [];
      const schema = {
        ...input.schema,
        description: roles === 'public' ? 'Public.' : `Roles: ${roles.join(', ')}.`,
        security: roles === 'public' ? [] : [{ bearerToken: [] }],
        response: { ...(input.schema.response as object), default: errorBodySchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });

  server.get('/openapi.json', { config: { roles: 'public' }, schema: { hide: true } }, () => server.swagger());
}
