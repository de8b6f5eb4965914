import type { TransferTarget } from '../../routes/dollar-transfers.ts';

export function getTargetName(target: TransferTarget): string {
  return target.rail === 'atm' ? target.atm.name : `${target.bankAccount.bankName} ${target.bankAccount.accountNumber}`;
}
