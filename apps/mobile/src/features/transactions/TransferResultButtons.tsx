import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';

interface TransferResultButtonsProps {
  transactionId: string;
  hasReceipt: boolean;
  /** The next step after a transfer that moved no money. */
  retryAction?: { label: string; onPress: () => void };
}

/** The footer of the status screen of a bank transfer or a cash code. */
export function TransferResultButtons({
  transactionId,
  hasReceipt,
  retryAction,
}: TransferResultButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap={12}>
      {hasReceipt && (
        <Button
          fillsWidth
          variant="secondary"
          label={t('receipts.title')}
          onPress={() => navigation.navigate('TransactionDetail', { transactionId })}
        />
      )}
      {retryAction && <Button fillsWidth variant="secondary" {...retryAction} />}
      <Button fillsWidth label={t('common.done')} onPress={() => navigation.popToTop()} />
    </Row>
  );
}
