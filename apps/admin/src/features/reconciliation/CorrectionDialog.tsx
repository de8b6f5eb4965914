import { Code, Group, Radio, Text } from '@mantine/core';
import { correctionRequestSchema } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { AmountField, buildAmountSchema, ReasonField } from '../../forms/fields.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { Inset } from '../../ui/Panel.tsx';
import type { SourceDifference } from './DifferencesPanel.tsx';

function DifferenceDetails({ source, currency, difference }: Omit<SourceDifference, 'id'>): ReactNode {
  const { t } = useTranslation(['reconciliation', 'transactions']);
  return (
    <Inset>
      <Text fw={600}>{t(`kinds.${difference.kind}`)}</Text>
      <Text c="dimmed" mb="md">
        {difference.kind === 'statementEntry' ? (
          difference.description
        ) : (
          <Code lang="en">{difference.description}</Code>
        )}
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
  const texts = t('correction', { returnObjects: true });
  const { form, submission } = useRequestForm({
    isIdempotent: true,
    initialValues: {
      id: crypto.randomUUID(),
      outcome: difference.amount < 0 ? 'loss' : 'gain',
      absoluteAmount: isAmountEditable ? '' : undefined,
      reason: '',
    },
    schema: correctionRequestSchema
      .pick({ id: true, reason: true })
      .extend({ outcome: z.enum(['loss', 'gain']), absoluteAmount: buildAmountSchema(currency).optional() }),
    sendRequest: ({ outcome, absoluteAmount = Math.abs(difference.amount), ...request }) =>
      api.bookCorrection({
        ...request,
        source,
        differenceId: difference.id,
        amount: outcome === 'loss' ? -absoluteAmount : absoluteAmount,
      }),
    errorFields: { correction_amount_mismatch: isAmountEditable ? 'absoluteAmount' : undefined },
    onSuccess: closeWithSuccess(texts.success, onClose),
  });

  const details = <DifferenceDetails source={source} currency={currency} difference={difference} />;

  if (difference.kind === 'refusedReport' && difference.transactionId) {
    return (
      <Dialog {...t('supportDifference', { returnObjects: true })} onClose={onClose}>
        {details}
      </Dialog>
    );
  }
  const description = t(form.values.outcome === 'loss' ? 'lossDescription' : 'gainDescription');
  return (
    <FormDialog texts={{ ...texts, description }} submission={submission} onClose={onClose}>
      {details}
      {isAmountEditable && (
        <Radio.Group label={t('cashDirection.label')} {...form.getInputProps('outcome')}>
          <Group mt={2}>
            <Radio value="loss" label={t('cashDirection.loss')} />
            <Radio value="gain" label={t('cashDirection.gain')} />
          </Group>
        </Radio.Group>
      )}
      {isAmountEditable && (
        <AmountField
          currency={currency}
          label={texts.amount}
          description={texts.amountHint}
          data-autofocus
          {...form.getInputProps('absoluteAmount')}
        />
      )}
      <ReasonField rows={2} data-autofocus {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
