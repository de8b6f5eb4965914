import type { OverduePayment, ResolutionAction } from '@wallet/api/console';
import { isIncomingType } from '@wallet/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that describes what a resolution of the payment does to the user's money. */
export function useDescribeEffect({ transaction }: OverduePayment): (action: ResolutionAction) => string {
  const { t } = useTranslation('overduePayments');
  return (action) => t(`actions.${action}.${isIncomingType(transaction.type) ? 'incomingEffect' : 'outgoingEffect'}`);
}
