import type { BiometricEnrollment } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import { computeHash, generateToken } from '../../crypto/secrets.ts';

async function storeTokenHash(
  { database }: Context,
  session: Session,
  biometricTokenHash: Buffer | null,
): Promise<void> {
  await database.updateTable('sessions').set({ biometricTokenHash }).where('id', '=', session.id).execute();
}

/** Issues a token that replaces the PIN in this session's payments. The phone stores it behind its biometrics. */
export async function enableBiometrics(context: Context, session: Session, pin: string): Promise<BiometricEnrollment> {
  await verifyAuthorization(context, session, { pin });
  const biometricToken = generateToken();
  await storeTokenHash(context, session, computeHash(biometricToken));
  return { biometricToken };
}

export function disableBiometrics(context: Context, session: Session): Promise<void> {
  return storeTokenHash(context, session, null);
}
