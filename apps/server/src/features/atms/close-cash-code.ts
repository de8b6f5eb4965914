import type { CashCode } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import type { BackgroundWork } from '../../jobs/background-work.ts';
import { processEach } from '../../jobs/process-each.ts';
import { abandonDollarTransfer } from '../dollar-transfers/index.ts';
import { getCashCode } from './cash-codes.ts';

const EXPIRY_INTERVAL_MS = 5000;

/** Ends a code and releases its reservation, unless a claim, cancellation or expiry has changed its status first. */
async function closeActiveCode(
  { database, clock }: Context,
  id: string,
  status: 'canceled' | 'expired',
): Promise<void> {
  await database.transaction().execute(async (dbTransaction) => {
    const cashCode = await dbTransaction
      .updateTable('cashCodes')
      .set({ status, encryptedCode: null })
      .where('id', '=', id)
      .where('status', '=', 'active')
      .returningAll()
      .executeTakeFirst();
    if (cashCode) {
      await abandonDollarTransfer(dbTransaction, cashCode, { status, abandonedAt: clock.getNow() });
    }
  });
}

/** Cancels an active code. A repeat returns the canceled code. */
export async function cancelCashCode(context: Context, session: Session, cashCodeId: string): Promise<CashCode> {
  const { id } = await getCashCode(context, session, cashCodeId);
  await closeActiveCode(context, id, 'canceled');

  const cashCode = await getCashCode(context, session, id);
  if (cashCode.status !== 'canceled') {
    throw new ApiError('cash_code_not_active', `cashCodeId=${id} has status=${cashCode.status}`);
  }
  return cashCode;
}

async function expireCashCodes(context: Context): Promise<void> {
  const overdueCodes = await context.database
    .selectFrom('cashCodes')
    .select('id')
    .where('status', '=', 'active')
    .where('expiresAt', '<=', context.clock.getNow())
    .execute();
  await processEach(overdueCodes, ({ id }) => closeActiveCode(context, id, 'expired'));
}

export const CASH_CODE_WORK: BackgroundWork = { scans: [{ intervalMs: EXPIRY_INTERVAL_MS, runScan: expireCashCodes }] };
