import { randomUUID } from 'node:crypto';
import type { OperatorRequest } from '@wallet/api/console';
import { createOperatorSession } from '@wallet/server/auth/operator-sessions.ts';
import type { Context } from '@wallet/server/context.ts';
import { encryptData } from '@wallet/server/crypto/encryption.ts';
import { generateTotpSecret } from '@wallet/server/features/operators/index.ts';
import { hashSampleSecret } from './hash-sample-secret.ts';

export const SAMPLE_PASSWORD = 'demo-console-password';

export interface SampleOperator extends OperatorRequest {
  id: string;
  password: string;
  totpSecret: string;
  token: string;
}

/** Creates an active, confirmed operator with a session. No TOTP code has been used yet. */
export async function createSampleOperator(
  { config, database, clock }: Pick<Context, 'config' | 'database' | 'clock'>,
  options: Pick<OperatorRequest, 'role'> & Partial<OperatorRequest>,
): Promise<SampleOperator> {
  const id = randomUUID();
  const { role, email = `operator-${id.slice(0, 8)}@wallet.example`, fullName = 'Marta Rivas' } = options;
  const { totpSecret } = generateTotpSecret(email);
  await database
    .insertInto('operators')
    .values({
      id,
      email,
      fullName,
      role,
      status: 'active',
      passwordHash: await hashSampleSecret(SAMPLE_PASSWORD, config.pinPepper),
      encryptedTotpSecret: encryptData(config.encryptionKey, totpSecret),
      createdAt: clock.getNow(),
    })
    .execute();
  const { token } = await createOperatorSession(database, id, clock.getNow());
  return { id, email, fullName, role, password: SAMPLE_PASSWORD, totpSecret, token };
}
