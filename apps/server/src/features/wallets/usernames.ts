import { randomInt } from 'node:crypto';
import type { Context } from '../../context.ts';
import { generateDigits } from '../../crypto/secrets.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';

const USERNAME_WORDS = 'brisa cacao ceiba coco colibri izote jade lago luna maiz mango nube ola palma sol volcan'.split(
  ' ',
);
const MIN_DIGIT_COUNT = 4;

/** A former username is never reassigned, so unlimited changes would let one user exhaust the good ones. */
const USERNAME_CHANGE_LIMIT: RateLimit = { name: 'usernameChange', maxRequestCount: 10, windowSeconds: 86_400 };

/** Assigns `username` to the wallet permanently. Returns false if another wallet has, or once had, that username. */
async function claimUsername(dbTransaction: DbTransaction, walletId: string, username: string): Promise<boolean> {
  const row = await dbTransaction
    .insertInto('usernames')
    .values({ username, walletId })
    .onConflict((conflict) => conflict.column('username').doUpdateSet({ username }))
    .returning('walletId')
    .executeTakeFirstOrThrow();
  return row.walletId === walletId;
}

/** Claims a random username, such as `ceiba4821`. Each collision adds a digit. */
export async function claimGeneratedUsername(dbTransaction: DbTransaction, walletId: string): Promise<string> {
  for (let digitCount = MIN_DIGIT_COUNT; ; digitCount += 1) {
    const username = `${USERNAME_WORDS[randomInt(USERNAME_WORDS.length)]}${generateDigits(digitCount)}`;
    if (await claimUsername(dbTransaction, walletId, username)) {
      return username;
    }
  }
}

/** Sets the wallet's current username. Its former usernames keep receiving payments. */
export async function changeUsername(context: Context, walletId: string, username: string): Promise<void> {
  await enforceRateLimit(context, USERNAME_CHANGE_LIMIT, walletId);
  await context.database.transaction().execute(async (dbTransaction) => {
    if (!(await claimUsername(dbTransaction, walletId, username))) {
      throw new ApiError(
        'username_taken',
        `the username that walletId=${walletId} requested belongs to another wallet`,
      );
    }
    await dbTransaction.updateTable('wallets').set({ username }).where('id', '=', walletId).execute();
  });
}
