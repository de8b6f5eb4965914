import { Text } from '@mantine/core';
import { correctionRequestSchema } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { AmountField, buildAmountSchema, ReasonField } from '../../forms/fields.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Identifier } from '../../ui/copying.tsx';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Inset } from '../../ui/Panel.tsx';
import type { SourceDifference } from './DifferencesPanel.tsx';

function DifferenceDetails({ source, currency, difference }: Omit<SourceDifference, 'id'>): ReactNode {
  const { t } = useTranslation(['reconciliation', 'transactions']);
  return (
    <Inset>
      <Text fw={600}>{t(`kinds.${difference.kind}`)}</Text>
      <Text c="dimmed" mb="md">
        {difference.description}
      </Text>
      <FactList>
        <Fact label={t('source')}>{difference.atmName ?? t(`sources.${source}`)}</Fact>
        {difference.transactionId && (
          <Fact label={t('transactions:id')}>
            <Identifier value={difference.transactionId} />
          </Fact>
        )}
        <Fact label={t('difference')}>
          <Amount value={difference.amount} currency={currency} positiveSign="+" fw={600} />
        </Fact>
      </FactList>
    </Inset>
  );
}

export function CorrectionDialog({
  source,
  currency,
  difference,
  onClose,
}: SourceDifference & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('reconciliation');
  const api = useApi();
  const isAmountEditable = difference.kind === 'refusedReport';
  const texts = {
    ...t('correction', { returnObjects: true }),
    description: t(difference.amount < 0 ? 'lossDescription' : 'gainDescription'),
  };
  const { form, submission } = useRequestForm({
    // The form keeps its first id, so a retry after a lost response books the correction once.
    initialValues: { id: crypto.randomUUID(), size: isAmountEditable ? '' : undefined, reason: '' },
    schema: correctionRequestSchema
      .pick({ id: true, reason: true })
      .extend({ size: buildAmountSchema(currency).optional() }),
    sendRequest: ({ size = Math.abs(difference.amount), ...request }) =>
      api.bookCorrection({
        ...request,
        source,
        differenceId: difference.id,
        amount: Math.sign(difference.amount) * size,
      }),
    errorFields: { correction_amount_mismatch: isAmountEditable ? 'size' : undefined },
    onSuccess: closeWithSuccess(texts.success, onClose),
  });

  return (
    <FormDialog texts={texts} submission={submission} onClose={onClose}>
      <DifferenceDetails source={source} currency={currency} difference={difference} />
      {isAmountEditable && (
        <AmountField
          currency={currency}
          label={texts.size}
          description={texts.sizeHint}
          data-autofocus
          {...form.getInputProps('size')}
        />
      )}
      <ReasonField rows={2} data-autofocus {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
