import type { UserMatch } from '@wallet/api/console';
import { normalizeInput, parseNationalId, parsePhone, parseUsername } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { findTransaction } from '../../ledger/transactions.ts';
import { type Actor, recordRead } from '../audit/index.ts';
import { computeNationalIdHash } from '../kyc/index.ts';
import { getUserSummary, getWalletUserId } from './user-summary.ts';

const MAX_CLAIMANT_COUNT = 20;

type Match = Pick<UserMatch, 'id' | 'matchedBy'> & Partial<Pick<UserMatch, 'transaction'>>;

/** Returns the 32 digits of a UUID, in a form that PostgreSQL accepts. A receipt can break it over two lines. */
function parseUuid(query: string): string | null {
  const digits = normalizeInput(query).replace(/[ -]/g, '');
  return /^[\da-f]{32}$/i.test(digits) ? digits : null;
}

async function findById(database: Database, id: string): Promise<Match[]> {
  const transaction = await findTransaction(database, id);
  if (transaction) {
    return [{ id: await getWalletUserId(database, transaction.walletId), matchedBy: 'transactionId', transaction }];
  }
  const users = await database.selectFrom('users').select('id').where('id', '=', id).execute();
  return users.map((user) => ({ ...user, matchedBy: 'userId' }));
}

async function findByPhone(database: Database, phone: string): Promise<Match[]> {
  const users = await database.selectFrom('users').select('id').where('phone', '=', phone).execute();
  return users.map((user) => ({ ...user, matchedBy: 'phone' }));
}

/** Also matches a former username, and that of a business. */
async function findByUsername(database: Database, username: string): Promise<Match[]> {
  const users = await database
    .selectFrom('usernames')
    .innerJoin('wallets', 'wallets.id', 'usernames.walletId')
    .select('userId as id')
    .where('usernames.username', '=', username)
    .execute();
  return users.map((user) => ({ ...user, matchedBy: 'username' }));
}

/** Returns everyone who has claimed the national ID, the approved holders first. */
async function findByNationalId(context: Context, nationalId: string): Promise<Match[]> {
  const users = await context.database
    .selectFrom('kycSubmissions')
    .select('userId as id')
    .where('nationalIdHash', '=', computeNationalIdHash(context, nationalId))
    .where('status', '<>', 'draft')
    .groupBy('userId')
    .orderBy((builder) => builder.fn('bool_or', [builder('status', '=', 'approved')]), 'desc')
    .limit(MAX_CLAIMANT_COUNT)
    .execute();
  return users.map((user) => ({ ...user, matchedBy: 'nationalId' }));
}

/** Looks `query` up as each kind of identifier that it can be. */
async function findMatches(context: Context, query: string): Promise<Match[]> {
  const { database, config } = context;
  const id = parseUuid(query);
  const phone = parsePhone(query);
  const nationalId = parseNationalId(query);
  const username = parseUsername(query.toLowerCase().replace(`@${config.lightningAddressUrl.host}`, ''));
  if (!id && !phone && !nationalId && !username) {
    throw new ApiError('invalid_user_search', 'the query is not an identifier', { field: 'query' });
  }
  return [
    ...(id ? await findById(database, id) : []),
    ...(phone ? await findByPhone(database, phone) : []),
    ...(nationalId ? await findByNationalId(context, nationalId) : []),
    ...(username ? await findByUsername(database, username) : []),
  ];
}

/** The audit event names the first match, and never the query, which can be a national ID. */
export async function searchUsers(context: Context, actor: Actor, query: string): Promise<UserMatch[]> {
  const matches = await findMatches(context, query);
  const details = { matchedBy: matches[0]?.matchedBy, matchCount: matches.length };
  await recordRead(context, actor, { action: 'user.search', targetId: matches[0]?.id ?? null, details });
  return Array.fromAsync(matches, async ({ id, matchedBy, transaction = null }) => ({
    ...(await getUserSummary(context.database, id)),
    matchedBy,
    transaction,
  }));
}
