import type { CashCodeRequest, NewCashCode } from '@wallet/api';
import {
  CASH_CODE_LENGTH,
  CASH_CODE_LIFETIME_SECONDS,
  MAX_ACTIVE_DEPOSIT_CODE_COUNT,
  validateAtmService,
  validateCashAmount,
} from '@wallet/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import type { Session } from '../../auth/sessions.ts';
import type { ServerConfig } from '../../config/server-config.ts';
import type { Context } from '../../context.ts';
import { encryptData } from '../../crypto/encryption.ts';
import { generateDigits } from '../../crypto/secrets.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { startDollarTransfer } from '../dollar-transfers/index.ts';
import { getAtm } from './atms.ts';
import { type CashCodeRow, computeCodeHash, getCashCode } from './cash-codes.ts';

/** Inserts an active code with random digits that none of the user's other active codes at that machine has. */
async function insertCashCode(
  dbTransaction: DbTransaction,
  config: ServerConfig,
  values: Pick<CashCodeRow, 'id' | 'userId' | 'atmId' | 'type' | 'usdCents' | 'expiresAt'>,
): Promise<void> {
  const code = generateDigits(CASH_CODE_LENGTH);
  const insertedRow = await dbTransaction
    .insertInto('cashCodes')
    .values({
      ...values,
      status: 'active',
      codeHash: computeCodeHash(config.hashKey, { ...values, code }),
      encryptedCode: encryptData(config.encryptionKey, code),
    })
    .onConflict((conflict) => conflict.column('codeHash').where('status', '=', 'active').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    await insertCashCode(dbTransaction, config, values);
  }
}

async function enforceDepositCodeLimit(dbTransaction: DbTransaction, userId: string, now: Date): Promise<void> {
  // The row lock serializes the user's concurrent requests.
  await dbTransaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const { codeCount } = await dbTransaction
    .selectFrom('cashCodes')
    .select((builder) => builder.fn.countAll<number>().as('codeCount'))
    .where('userId', '=', userId)
    .where('type', '=', 'deposit')
    .where('status', '=', 'active')
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (codeCount >= MAX_ACTIVE_DEPOSIT_CODE_COUNT) {
    throw new ApiError('too_many_cash_codes', `userId=${userId} has codeCount=${codeCount} active deposit codes`);
  }
}

/** Creates a code for one deposit or withdrawal at one machine. A withdrawal reserves its amount. */
export async function createCashCode(
  context: Context,
  session: Session,
  request: CashCodeRequest,
): Promise<NewCashCode> {
  const { id, atmId, type, usdCents } = request;
  const { userId } = session;
  const walletId = await authorizePayment(context, session, request, 'atm');
  const amountError = validateCashAmount(usdCents);
  if (amountError) {
    throw new ApiError(amountError, `usdCents=${usdCents} is not a valid cash amount`, { field: 'usdCents' });
  }

  const operation = { name: 'cashCode', callerId: userId, request };
  const transaction = await executePaymentOnce(context, operation, async (dbTransaction) => {
    const createdAt = context.clock.getNow();
    const atm = await getAtm(dbTransaction, atmId, createdAt);
    const serviceError = validateAtmService(atm, type);
    if (serviceError) {
      throw new ApiError(serviceError, `atmId=${atmId} cannot serve type=${type}`);
    }
    if (type === 'deposit') {
      await enforceDepositCodeLimit(dbTransaction, userId, createdAt);
    }
    const details = { rail: 'atm' as const, walletId, counterparty: atm.name, createdAt };
    const pendingTransaction = await startDollarTransfer(dbTransaction, request, details);
    const expiresAt = addSeconds(createdAt, CASH_CODE_LIFETIME_SECONDS);
    await insertCashCode(dbTransaction, context.config, { id, userId, atmId, type, usdCents, expiresAt });
    return pendingTransaction;
  });
  return { ...(await getCashCode(context, session, id)), transaction };
}
