import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../routes/index.ts';
import { Button } from './Button.tsx';
import { Row } from './layout.tsx';

/** The footer of a status screen that ends a flow. */
export function ResultButtons({
  transactionId,
  hasReceipt,
}: {
  transactionId: string;
  hasReceipt: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap={12}>
      {hasReceipt && (
        <Button
          fillsWidth
          variant="secondary"
          label={t('dollarTransfers.receipt')}
          onPress={() => navigation.navigate('TransactionDetail', { transactionId })}
        />
      )}
      <Button fillsWidth label={t('common.done')} onPress={() => navigation.popToTop()} />
    </Row>
  );
}
