import type { CashCode } from '@wallet/api';
import { isIncomingType } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { useTransaction } from '../payments/index.ts';
import { isUnsuccessful, TransferResultButtons } from '../transactions/index.ts';
import { useWalletSelector } from '../wallet/index.ts';
import { useAtms } from './queries.ts';

interface CashCodeResultButtonsProps {
  cashCodeId: string;
  /** Undefined while it loads, and if its request was lost. */
  cashCode: CashCode | undefined;
}

/** Offers the receipt of a used code, and a new code after one that moved no money. */
export function CashCodeResultButtons({ cashCodeId, cashCode }: CashCodeResultButtonsProps): ReactNode {
  const { t } = useTranslation();
  const replaceFlow = useReplaceFlow();
  // A code has the id of its transaction.
  const { transaction } = useTransaction(cashCodeId);
  const walletSelector = useWalletSelector(transaction?.walletId);
  const atm = useAtms().data?.find(({ id }) => id === cashCode?.atmId);

  if (!transaction || !isUnsuccessful(transaction)) {
    return <TransferResultButtons transactionId={cashCodeId} hasReceipt={cashCode?.status === 'used'} />;
  }
  const params = { ...walletSelector, type: isIncomingType(transaction.type) ? 'deposit' : 'withdraw' } as const;
  const retryAction =
    atm && transaction.status !== 'failed'
      ? { label: t('cashCodes.newCode'), onPress: (): void => replaceFlow('AtmDetail', { ...params, atm }) }
      : { label: t('cashCodes.findAtm'), onPress: (): void => replaceFlow('Atms', params) };
  return <TransferResultButtons transactionId={cashCodeId} hasReceipt={false} retryAction={retryAction} />;
}
