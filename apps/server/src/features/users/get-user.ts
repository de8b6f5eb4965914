import type { User } from '@wallet/api';
import { isPinResetRequired } from '../../auth/lockout.ts';
import { getPaymentBlockEnd } from '../../auth/payment-block.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';

export async function getUser({ database, clock }: Context, session: Session): Promise<User> {
  const { pinFailureCount, pinLockedUntil, ...user } = await database
    .selectFrom('users')
    .innerJoin('wallets', 'wallets.ownerId', 'users.id')
    .select(['users.id', 'phone', 'username', 'fullName', 'kycStatus', 'kycRejectionReason', 'createdAt'])
    .select(['pinFailureCount', 'pinLockedUntil'])
    .where('users.id', '=', session.userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    biometricsOn: session.biometricTokenHash !== null,
    lockedUntil: pinLockedUntil && pinLockedUntil > clock.getNow() ? pinLockedUntil.toISOString() : null,
    isPinResetRequired: isPinResetRequired(pinFailureCount),
    paymentsBlockedUntil: getPaymentBlockEnd(session, clock.getNow())?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
