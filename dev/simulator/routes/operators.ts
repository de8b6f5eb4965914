import { operatorRequestSchema } from '@wallet/api/console';
import { decryptData } from '@wallet/server/crypto/encryption.ts';
import type { Server } from '@wallet/server/http/server.ts';
import type { NotNull } from 'kysely';
import type { DevContext } from '../../dev-context.ts';
import { createSampleOperator } from '../../sample-data/create-sample-operator.ts';
import { generateTotpCode } from '../../sample-data/generate-totp-code.ts';

/** Stands in for the authenticator app of every active operator. */
export function registerOperatorRoutes(simulator: Server, context: DevContext): void {
  const { config, database, clock } = context;

  simulator.get('/operators', async () => {
    const rows = await database
      .selectFrom('operators')
      .select(['id', 'email', 'role', 'encryptedTotpSecret'])
      .where('status', '=', 'active')
      .orderBy('email')
      .$narrowType<{ encryptedTotpSecret: NotNull }>()
      .execute();
    const items = rows.map(({ encryptedTotpSecret, ...operator }) => {
      const totpSecret = decryptData(config.encryptionKey, encryptedTotpSecret).toString();
      return { ...operator, totpCode: generateTotpCode(totpSecret, clock.getNow()) };
    });
    return { items };
  });

  simulator.post('/operators', {
    schema: { body: operatorRequestSchema.partial({ email: true, fullName: true }) },
    handler: (request) => createSampleOperator(context, request.body),
  });
}
