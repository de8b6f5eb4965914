import type { AtmClaim, CashCode } from '@wallet/api';
import { OPEN_CASH_CODE_STATUSES } from '@wallet/domain';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { decryptData } from '../../crypto/encryption.ts';
import { computeHmac } from '../../crypto/secrets.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';

const MAX_LISTED_CODE_COUNT = 50;

export type CashCodeRow = Tables['cashCodes'];

/** The hash includes the user and the machine, so a code matches only together with both. */
export function computeCodeHash(
  hashKey: Buffer,
  { userId, atmId, code }: Record<'userId' | 'atmId' | 'code', string>,
): Buffer {
  return computeHmac(hashKey, `cashCode:${userId}:${atmId}:${code}`);
}

function toCashCode({ config }: Context, row: CashCodeRow): CashCode {
  const { id, atmId, type, usdCents, reportedCents, status, encryptedCode } = row;
  const code = encryptedCode && decryptData(config.encryptionKey, encryptedCode).toString();
  return { id, atmId, type, usdCents, reportedCents, status, code, expiresAt: row.expiresAt.toISOString() };
}

export function toClaim(claimId: string, { type, usdCents, reportedCents, status }: CashCodeRow): AtmClaim {
  return { id: claimId, type, usdCents, reportedCents, status };
}

/** Locks and returns the code that the machine claimed under `claimId`, if there is one. */
export async function lockClaim(
  dbTransaction: DbTransaction,
  atmId: string,
  claimId: string,
): Promise<CashCodeRow | undefined> {
  // The machine's row lock serializes its claims and reports, even those for a claim that does not exist yet.
  await dbTransaction.selectFrom('atms').select('id').where('id', '=', atmId).forNoKeyUpdate().execute();
  return dbTransaction
    .selectFrom('cashCodes')
    .selectAll()
    .where('atmId', '=', atmId)
    .where('claimId', '=', claimId)
    .forUpdate()
    .executeTakeFirst();
}

export async function getCashCode(context: Context, session: Session, id: string): Promise<CashCode> {
  const row = await context.database
    .selectFrom('cashCodes')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', session.userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${session.userId} has no cashCodeId=${id}`));
  return toCashCode(context, row);
}

/** Returns the active and claimed codes of all the user's wallets: withdrawals, which hold money, before deposits. */
export async function listOpenCashCodes(context: Context, session: Session): Promise<CashCode[]> {
  const rows = await context.database
    .selectFrom('cashCodes')
    .selectAll()
    .where('userId', '=', session.userId)
    .where('status', 'in', OPEN_CASH_CODE_STATUSES)
    .orderBy('type', 'desc')
    .orderBy('expiresAt', 'desc')
    .limit(MAX_LISTED_CODE_COUNT)
    .execute();
  return rows.map((row) => toCashCode(context, row));
}
