import { CURRENCIES, type Currency } from '@wallet/domain';
import { sql } from 'kysely';
import { v7 as generateUuidV7 } from 'uuid';
import type { Context } from '../context.ts';
import type { Database, DbTransaction } from '../database/create-database.ts';
import { getSystemAccount } from './accounts.ts';
import { buildPostings, lockBalances, postEntries } from './post-entries.ts';

export async function getOverdraft(database: Database, currency: Currency): Promise<number> {
  const { owedAmount } = await database
    .selectFrom('postings')
    .select(sql<number>`coalesce(-sum(amount), 0)::bigint`.as('owedAmount'))
    .where('accountId', '=', getSystemAccount('overdraft', currency).id)
    .executeTakeFirstOrThrow();
  return owedAmount;
}

/** Returns the amount that is still owed. */
async function repayOverdraft(dbTransaction: DbTransaction, currency: Currency, createdAt: Date): Promise<number> {
  const inventoryAccount = getSystemAccount('treasury', currency);
  const overdraftAccount = getSystemAccount('overdraft', currency);
  const balances = await lockBalances(dbTransaction, [inventoryAccount.id]);
  const owedAmount = await getOverdraft(dbTransaction, currency);

  const repaidAmount = Math.min(owedAmount, balances.get(inventoryAccount.id) ?? 0);
  if (repaidAmount > 0) {
    const postings = buildPostings(inventoryAccount, overdraftAccount, repaidAmount);
    await postEntries(dbTransaction, [{ operationId: generateUuidV7(), kind: 'repayment', createdAt, postings }]);
  }
  return owedAmount - repaidAmount;
}

/** Repays the overdrafts of `buildTreasuryPayout` from the treasury's inventory, and logs an alert for what remains. */
export async function repayOverdrafts({ database, clock, logger }: Context): Promise<void> {
  for (const currency of CURRENCIES) {
    const owedAmount = await database
      .transaction()
      .execute((dbTransaction) => repayOverdraft(dbTransaction, currency, clock.getNow()));
    if (owedAmount > 0) {
      logger.error({ alert: 'treasuryOverdraft', currency, owedAmount }, 'the treasury needs funding');
    }
  }
}
