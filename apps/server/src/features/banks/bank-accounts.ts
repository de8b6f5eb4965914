import type { BankAccount, WalletSelector } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';

/** Selects a `BankAccount`. The full number never leaves the server. */
export const BANK_ACCOUNT_COLUMNS = [
  'id',
  'userId',
  'walletId',
  'bankName',
  'accountType',
  'maskedAccountNumber as accountNumber',
] as const;

export async function listBankAccounts(
  { database }: Context,
  session: Session,
  selector: WalletSelector,
): Promise<BankAccount[]> {
  return database
    .selectFrom('bankAccounts')
    .select(BANK_ACCOUNT_COLUMNS)
    .where('walletId', '=', await selectWallet(database, session, selector))
    .where('removedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** Unlinks an account. Its pending transfers continue. */
export async function removeBankAccount({ database, clock }: Context, session: Session, id: string): Promise<void> {
  await database
    .updateTable('bankAccounts')
    .set({ removedAt: clock.getNow() })
    .where('id', '=', id)
    .where('userId', '=', session.userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${session.userId} has no bankAccountId=${id}`));
}
