import type { ErrorCode } from '@wallet/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { Button } from '../../ui/Button.tsx';
import { type DisplayedTransaction, useTransaction } from '../payments/index.ts';
import { PaymentResult } from '../transactions/index.ts';

const PERMANENT_FAILURE_REASONS: (ErrorCode | null)[] = [
  'invoice_expired',
  'invoice_already_paid',
  'lightning_payment_rejected',
];

function canRetry({ status, failureReason }: DisplayedTransaction): boolean {
  return status === 'void' || (status === 'failed' && !PERMANENT_FAILURE_REASONS.includes(failureReason));
}

/** The result of Send. A payment that definitely moved no money can be reviewed again. */
export function SendResultScreen({ route }: ScreenProps<'SendResult'>): ReactNode {
  const { t } = useTranslation();
  const replaceFlow = useReplaceFlow();
  const { transactionId, review } = route.params;
  const { transaction } = useTransaction(transactionId);
  const retryButton = transaction && canRetry(transaction) && (
    <Button variant="secondary" label={t('common.retry')} onPress={() => replaceFlow('SendReview', review)} />
  );
  return <PaymentResult transactionId={transactionId} secondaryAction={retryButton} />;
}
