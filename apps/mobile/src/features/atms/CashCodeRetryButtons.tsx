import { isIncomingType } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { useTransaction } from '../payments/index.ts';
import { TransferResultButtons } from '../transactions/index.ts';
import { useWalletSelector } from '../wallet/index.ts';
import { useAtms } from './queries.ts';

interface CashCodeRetryButtonsProps {
  cashCodeId: string;
  /** The ATM at which to get the next code. Without one, the user chooses it from the list. */
  atmId: string | undefined;
}

/** The footer of a code that moved no money. */
export function CashCodeRetryButtons({ cashCodeId, atmId }: CashCodeRetryButtonsProps): ReactNode {
  const { t } = useTranslation();
  const replaceFlow = useReplaceFlow();
  // A code has the id of its transaction, and only that names the wallet.
  const { transaction } = useTransaction(cashCodeId);
  const walletSelector = useWalletSelector(transaction?.walletId);
  const atm = useAtms().data?.find(({ id }) => id === atmId);

  if (!transaction) {
    return <TransferResultButtons transactionId={cashCodeId} hasReceipt={false} />;
  }
  const params = { ...walletSelector, type: isIncomingType(transaction.type) ? 'deposit' : 'withdraw' } as const;
  const retryAction = atm
    ? { label: t('cashCodes.newCode'), onPress: (): void => replaceFlow('AtmDetail', { ...params, atm }) }
    : { label: t('cashCodes.findAtm'), onPress: (): void => replaceFlow('Atms', params) };
  return <TransferResultButtons transactionId={cashCodeId} hasReceipt={false} retryAction={retryAction} />;
}
