import type { Page } from '@wallet/api';
import type { DeletionCase, DeletionQuery } from '@wallet/api/console';
import { type Currency, getPartialName } from '@wallet/domain';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { buildQueueCondition, buildQueuePage } from '../../http/queue-page.ts';
import { type Actor, COMMAND_ACTOR, executeAudited } from '../audit/index.ts';
import { publishDisplayName } from '../businesses/index.ts';
import { getErasureDeadline } from './request-deletion.ts';

/** Sums the user's wallets. It builds the id of `getWalletAccount`, because `accounts` has no index on its wallet. */
function selectUserBalance(currency: Currency): RawBuilder<number> {
  return sql`(
    select coalesce(sum(balance), 0)::bigint
    from wallets join accounts on accounts.id = wallets.id || ':available:' || ${currency}
    where wallets.user_id = users.id
  )`;
}

const HAS_BALANCE = sql<boolean>`${selectUserBalance('USD')} + ${selectUserBalance('BTC')} > 0`;

/** Returns the open requests, or the erased accounts that have since received money, oldest request first. */
export async function listDeletionCases(
  { database }: Context,
  { status = 'open', cursor, limit = DEFAULT_PAGE_SIZE }: DeletionQuery = {},
): Promise<Page<DeletionCase>> {
  const rows = await database
    .selectFrom('users')
    .select(['id', 'fullName', 'deletionRequestedAt as requestedAt', 'erasedAt', HAS_BALANCE.as('hasBalance')])
    .select([selectUserBalance('USD').as('usdCents'), selectUserBalance('BTC').as('btcSats')])
    .where('deletionRequestedAt', 'is not', null)
    .where(status === 'open' ? sql<boolean>`erased_at is null` : sql<boolean>`erased_at is not null and ${HAS_BALANCE}`)
    .where(buildQueueCondition('users', 'deletionRequestedAt', cursor))
    .orderBy('deletionRequestedAt')
    .orderBy('id')
    .limit(limit + 1)
    .$narrowType<{ requestedAt: NotNull }>()
    .execute();
  const cases = rows.map((row) => ({
    ...row,
    requestedAt: row.requestedAt.toISOString(),
    dueAt: getErasureDeadline(row.requestedAt).toISOString(),
    erasedAt: row.erasedAt?.toISOString() ?? null,
  }));
  return buildQueuePage(cases, 'requestedAt', limit);
}

/** Locks the user of an open request. Throws `not_found` if there is none. */
export function lockDeletionRequest(
  dbTransaction: DbTransaction,
  userId: string,
): Promise<{ phone: string; fullName: string | null; kycStatus: string }> {
  return dbTransaction
    .selectFrom('users')
    .select(['phone', 'fullName', 'kycStatus'])
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} has no open deletion request`));
}

/** Withdraws an open request, so that the user can sign in and receive again. Removed terminals stay removed. */
export async function cancelDeletion(
  context: Context,
  userId: string,
  actor: Actor = COMMAND_ACTOR,
  reason?: string,
): Promise<void> {
  const event = { action: 'deletion.cancel', targetId: userId, details: { reason } } as const;
  await executeAudited(context, actor, event, async (dbTransaction) => {
    const { fullName, kycStatus } = await lockDeletionRequest(dbTransaction, userId);
    await dbTransaction.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', userId).execute();

    if (fullName && kycStatus === 'approved') {
      await dbTransaction
        .updateTable('wallets')
        .set({ displayName: getPartialName(fullName) })
        .where('ownerId', '=', userId)
        .execute();
    }
    const business = await dbTransaction
      .selectFrom('businesses')
      .selectAll()
      .where('ownerUserId', '=', userId)
      .executeTakeFirst();
    if (business) {
      await publishDisplayName(dbTransaction, business);
    }
  });
}
