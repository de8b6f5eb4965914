import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../routes/index.ts';

/** Once `transactionId` is set, replaces the current flow with the result, so that going back cannot repeat the payment. */
export function useShowPaymentResult(transactionId: string | null): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (transactionId) {
      const resultRoute = { key: transactionId, name: 'PaymentResult', params: { transactionId } };
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), resultRoute] }),
      );
    }
  }, [navigation, transactionId]);
}
