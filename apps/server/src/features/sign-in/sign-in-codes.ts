import { SIGN_IN_CODE_LENGTH } from '@wallet/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../../context.ts';
import { computeHmac, generateDigits } from '../../crypto/secrets.ts';
import { ApiError } from '../../http/api-error.ts';

export const CODE_LIFETIME_MINUTES = 5;
const MAX_CODE_ATTEMPTS = 5;

function computeCodeHash({ config }: Context, phone: string, code: string): Buffer {
  return computeHmac(config.hashKey, `signInCode:${phone}:${code}`);
}

/** Generates a code for `phone`, which replaces its previous one. Only a keyed hash is stored. */
export async function createSignInCode(context: Context, phone: string): Promise<string> {
  const code = generateDigits(SIGN_IN_CODE_LENGTH);
  const row = {
    phone,
    codeHash: computeCodeHash(context, phone, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.getNow(), CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(row))
    .execute();
  return code;
}

/** Deletes the current code of `phone` if it equals `code`, and throws otherwise. */
export async function consumeSignInCode(context: Context, phone: string, code: string): Promise<void> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const attempt = await context.database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('phone', '=', phone)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', context.clock.getNow())
    .returning('attemptCount')
    .executeTakeFirst();
  if (!attempt) {
    throw new ApiError('code_expired', 'the sign-in code is absent, expired or out of attempts');
  }

  const { numDeletedRows } = await context.database
    .deleteFrom('signInCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', computeCodeHash(context, phone, code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    const errorCode = attempt.attemptCount < MAX_CODE_ATTEMPTS ? 'wrong_code' : 'code_expired';
    throw new ApiError(errorCode, `the sign-in code is wrong; attemptCount=${attempt.attemptCount}`);
  }
}

export async function deleteExpiredSignInCodes({ database, clock }: Context): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', clock.getNow()).execute();
}
