import type { DollarTransferType } from '@wallet/domain';
import type { OrderOutcome } from '../../fakes/order-outcomes.ts';
import type { AuditCheck } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import { pickAmount, pickWallet } from './choices.ts';
import { submitPayment } from './payments.ts';

/** Makes the bank keep the transfers of the wallet's account pending, and later decide them all with `outcome`. */
async function delayDecision(
  { context, scheduler, random }: Operation,
  wallet: Wallet,
  outcome: OrderOutcome,
): Promise<void> {
  const { bank } = context.fakes;
  const { accountNumber } = wallet.bankAccount;
  await bank.setAccountBehavior(accountNumber, { outcome: 'delay' });
  scheduler.scheduleTask(random.pickInteger(20, 80), async () => {
    await bank.setAccountBehavior(accountNumber, { outcome });
    await bank.setAccountBehavior(accountNumber, { outcome: 'complete' });
  });
}

async function submitBankTransfer(
  operation: Operation,
  wallet: Wallet,
  { type, intendedStatus }: { type: DollarTransferType; intendedStatus: 'completed' | 'failed' },
): Promise<AuditCheck> {
  const usdCents = pickAmount(operation, 'USD');
  const payment = await submitPayment(operation, wallet, (api, fields) =>
    api.createBankTransfer({ ...fields, bankAccountId: wallet.bankAccount.id, type, usdCents }),
  );

  return (audit) => {
    const transfer = audit.state.bankTransfersById.get(payment.id);
    if (transfer && transfer.accountNumber !== wallet.bankAccount.accountNumber) {
      audit.addViolation(`id=${payment.id} was submitted for another account`);
    }
    const bankStatus = transfer?.status;
    if (audit.expectCompletion([payment], bankStatus === 'completed')) {
      audit.changeBalance(wallet, 'USD', type === 'deposit' ? usdCents : -usdCents);
    }
    return bankStatus === intendedStatus;
  };
}

export async function transferWithBank(operation: Operation, type: DollarTransferType): Promise<AuditCheck> {
  const wallet = pickWallet(operation);
  if (operation.random.pickBoolean(10)) {
    await delayDecision(operation, wallet, 'complete');
  }
  return submitBankTransfer(operation, wallet, { type, intendedStatus: 'completed' });
}

/** A withdrawal that the bank accepts as pending and later rejects, which must return the money to the wallet. */
export async function reverseBankWithdrawal(operation: Operation): Promise<AuditCheck> {
  const wallet = pickWallet(operation);
  await delayDecision(operation, wallet, 'reject');
  return submitBankTransfer(operation, wallet, { type: 'withdraw', intendedStatus: 'failed' });
}
