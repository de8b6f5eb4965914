import { type Comparison, normalizeLine } from '@wallet/api/console';
import type { Insertable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/tables/index.ts';
import type { StatementEntry, StatementPage } from '../../gateways/bank/bank-gateway.ts';
import { compareMovements, markSeenMovements } from './compare-movements.ts';
import { BALANCE_DIFFERENCE_ID, lockSource } from './sources.ts';

type Movement = Insertable<Tables['unmatchedMovements']>;

function toMovement({ id, transferId, usdCents, description, bookedAt }: StatementEntry): Movement {
  return {
    source: 'bank',
    reference: transferId ?? `entry:${id}`,
    transactionId: transferId,
    sourceCents: usdCents,
    // The text of a user's transfer can contain a name or an account number.
    description: transferId ? null : normalizeLine(description),
    occurredAt: new Date(bookedAt),
  };
}

/** Stores the page that follows `afterId`, unless a concurrent reconciliation has stored it. */
function storePage(
  { database, clock }: Context,
  afterId: string | null,
  { items, balanceCents }: StatementPage,
): Promise<void> {
  return database.transaction().execute(async (dbTransaction) => {
    const { statementEntryId, statementBalanceCents } = await lockSource(dbTransaction, 'bank');
    if (statementEntryId !== afterId) {
      return;
    }
    const movements = items.map(toMovement);
    const unlistedCents = balanceCents - items.reduce((sum, entry) => sum + entry.usdCents, statementBalanceCents);
    if (unlistedCents !== 0) {
      const occurredAt = clock.getNow();
      movements.push({ source: 'bank', reference: BALANCE_DIFFERENCE_ID, sourceCents: unlistedCents, occurredAt });
    }
    if (movements.length > 0) {
      await dbTransaction.insertInto('unmatchedMovements').values(movements).execute();
      await dbTransaction
        .updateTable('reconciliationSources')
        .set({ statementEntryId: items.at(-1)?.id, statementBalanceCents: balanceCents })
        .where('source', '=', 'bank')
        .execute();
    }
  });
}

async function importStatement(context: Context): Promise<void> {
  let page: StatementPage;
  do {
    const { statementEntryId } = await context.database
      .selectFrom('reconciliationSources')
      .select('statementEntryId')
      .where('source', '=', 'bank')
      .executeTakeFirstOrThrow();
    page = await context.gateways.bank.listStatementEntries(statementEntryId);
    await storePage(context, statementEntryId, page);
  } while (page.hasMore);
}

/** Compares `bank:USD` with the statement of the wallet's account, of which it reads only the new entries. */
export async function compareBank(context: Context): Promise<Comparison> {
  const seenPosition = await markSeenMovements(context.database, 'bank');
  await importStatement(context);
  return compareMovements(context.database, 'bank', seenPosition);
}
