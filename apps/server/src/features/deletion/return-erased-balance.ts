import { randomUUID } from 'node:crypto';
import { CURRENCIES, getBalance } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { lockWallets } from '../../ledger/post-entries.ts';
import { recordTransfer } from '../../ledger/record-transfer.ts';
import { assertWalletNotFrozen } from '../../ledger/wallet-freezes.ts';
import { type Actor, COMMAND_ACTOR, executeAudited } from '../audit/index.ts';
import { getParty } from '../wallets/index.ts';

/** Moves what an erased user's wallets have since received to the approved account with the same national ID. */
export async function returnErasedBalance(
  context: Context,
  erasedUserId: string,
  actor: Actor = COMMAND_ACTOR,
): Promise<void> {
  const { clock } = context;
  await executeAudited(
    context,
    actor,
    { action: 'deletion.returnBalance', targetId: erasedUserId },
    async (dbTransaction) => {
      const { id: walletId } = await dbTransaction
        .selectFrom('users as erasedUsers')
        .innerJoin('kycSubmissions', 'kycSubmissions.userId', 'erasedUsers.id')
        .innerJoin('users', 'users.nationalIdHash', 'kycSubmissions.nationalIdHash')
        .innerJoin('wallets', 'wallets.ownerId', 'users.id')
        .select('wallets.id')
        .where('erasedUsers.id', '=', erasedUserId)
        .where('erasedUsers.erasedAt', 'is not', null)
        .where('kycSubmissions.status', '=', 'approved')
        .where('users.deletionRequestedAt', 'is', null)
        // The lock makes a concurrent repeat find the wallets empty.
        .forNoKeyUpdate('erasedUsers')
        .executeTakeFirstOrThrow(
          () =>
            new ApiError(
              'erased_user_has_no_account',
              `no open account has the national ID of erasedUserId=${erasedUserId}`,
            ),
        );
      const recipient = await getParty(dbTransaction, walletId);

      const erasedWallets = await dbTransaction
        .selectFrom('wallets')
        .select(['id as walletId', 'username'])
        .where('userId', '=', erasedUserId)
        .execute();
      await lockWallets(dbTransaction, [recipient, ...erasedWallets]);
      for (const wallet of erasedWallets) {
        await assertWalletNotFrozen(dbTransaction, wallet.walletId);
        const sender = { ...wallet, displayName: recipient.displayName };
        const balances = await getWalletBalances(dbTransaction, wallet.walletId);
        for (const currency of CURRENCIES.filter((candidate) => getBalance(balances, candidate) > 0)) {
          const transfer = { id: randomUUID(), sender, recipient, currency, amount: getBalance(balances, currency) };
          await recordTransfer(dbTransaction, { ...transfer, note: '', centsPerBtc: null, createdAt: clock.getNow() });
        }
      }
    },
  );
}
