import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { startKycReview } from '../kyc/index.ts';
import { type NewPin, storeNewPin } from './new-pin.ts';

/** Sets a new user's first PIN, unlocks `session` and sends its KYC submission to review. */
export async function completeSignUp({ database, clock }: Context, session: Session, newPin: NewPin): Promise<void> {
  const now = clock.getNow();
  await database.transaction().execute(async (dbTransaction) => {
    // The row lock serializes the sessions of one phone, so only the first sets a PIN.
    await dbTransaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', session.userId)
      .where('pinHash', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('pin_already_set', `userId=${session.userId} already has a PIN`));
    await startKycReview(dbTransaction, session, now);
    await storeNewPin(dbTransaction, session, newPin, now);
  });
}
