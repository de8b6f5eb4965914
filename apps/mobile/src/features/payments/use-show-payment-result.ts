import { useEffect } from 'react';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';

/** Replaces the current flow with the result once `transactionId` is set. */
export function useShowPaymentResult(transactionId: string | null): void {
  const replaceFlow = useReplaceFlow();
  useEffect(() => {
    if (transactionId) {
      replaceFlow('PaymentResult', { transactionId });
    }
  }, [replaceFlow, transactionId]);
}
