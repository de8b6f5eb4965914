import { isIncomingType } from '@wallet/domain';
import { useAppNavigation } from '../../routes/index.ts';
import { type DisplayedTransaction, useCacheTransaction } from '../payments/index.ts';

/**
 * Returns a function that opens a listed transaction, with no request, so it works offline.
 * A tax payment and a pending ATM or bank transaction open their own screens, and any other opens the detail.
 */
export function useOpenTransaction(): (transaction: DisplayedTransaction) => void {
  const navigation = useAppNavigation();
  const cacheTransaction = useCacheTransaction();
  return (transaction) => {
    const isUnconfirmed = 'isUnconfirmed' in transaction;
    if (!isUnconfirmed) {
      cacheTransaction(transaction, { isStale: true });
    }
    const { id, type, rail, status } = transaction;
    if (type === 'tax' && !isUnconfirmed) {
      navigation.navigate('TaxReceipt', { taxPaymentId: id });
    } else if (status === 'pending' && rail === 'atm') {
      navigation.navigate('CashCode', { cashCodeId: id });
    } else if (status === 'pending' && rail === 'bank') {
      navigation.navigate('BankTransfer', { transactionId: id, type: isIncomingType(type) ? 'deposit' : 'withdraw' });
    } else {
      navigation.navigate('TransactionDetail', { transactionId: id });
    }
  };
}
