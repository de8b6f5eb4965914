import { isIncomingType } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { formatConfirmationProgress } from './describe-transaction.ts';

/** The progress of a pending on-chain transaction. */
export function ConfirmationProgress({ transaction }: { transaction: DisplayedTransaction }): ReactNode {
  const { t } = useTranslation();
  const { type, confirmationCount = 0, requiredConfirmationCount = 1 } = transaction;
  const progress = formatConfirmationProgress(transaction, t) ?? t('transactions.broadcasting');
  useAnnouncement(progress);
  return (
    <Card variant="outlined" style={{ gap: 8 }}>
      <Text variant="label">{progress}</Text>
      <ProgressBar fraction={confirmationCount / requiredConfirmationCount} />
      <Text variant="caption" color="textMuted">
        {t(isIncomingType(type) ? 'transactions.depositPending' : 'transactions.withdrawalPending')}
      </Text>
    </Card>
  );
}
