import { useEffect } from 'react';
import type { DollarTransferDraft } from '../../routes/dollar-transfers.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useShowPaymentResult, useUnconfirmedTransactions } from '../payments/index.ts';

/** Once `transactionId` is set, shows its result, or continues to `withdrawal` if the server confirmed the conversion. */
export function useFinishConversion(transactionId: string | null, withdrawal: DollarTransferDraft | undefined): void {
  const navigation = useAppNavigation();
  const isUnconfirmed = useUnconfirmedTransactions().some(({ id }) => id === transactionId);
  const fundedWithdrawal = transactionId !== null && !isUnconfirmed ? withdrawal : undefined;

  useShowPaymentResult(fundedWithdrawal ? null : transactionId);
  useEffect(() => {
    if (fundedWithdrawal) {
      navigation.replace('DollarReview', fundedWithdrawal);
    }
  }, [fundedWithdrawal, navigation]);
}
