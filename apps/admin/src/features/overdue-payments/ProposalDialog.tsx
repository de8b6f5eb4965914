import { TextInput } from '@mantine/core';
import { type OverduePayment, type ResolutionAction, resolutionRequestSchema } from '@wallet/api/console';
import { formatAmount, isIncomingType } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { AmountField, buildAmountSchema, ReasonField } from '../../forms/fields.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';

const proposalSchema = resolutionRequestSchema.extend({ usdCents: buildAmountSchema('USD').optional() });

interface ProposalDialogProps {
  payment: OverduePayment;
  action: ResolutionAction;
  effect: string;
  needsPreimage: boolean;
  onClose: () => void;
}

export function ProposalDialog({ payment, action, effect, needsPreimage, onClose }: ProposalDialogProps): ReactNode {
  const { t } = useTranslation('overduePayments');
  const api = useApi();
  const { type, amount } = payment.transaction;
  const needsAmount = action === 'settle' && payment.rail === 'atm';
  const { form, submission } = useRequestForm({
    initialValues: {
      action,
      reason: '',
      usdCents: needsAmount ? '' : undefined,
      preimage: needsPreimage ? '' : undefined,
    },
    schema: proposalSchema,
    sendRequest: (request) => api.proposeResolution(payment.id, request),
    errorFields: {
      invalid_settlement_amount: needsAmount ? 'usdCents' : undefined,
      preimage_required: needsPreimage ? 'preimage' : undefined,
    },
    onSuccess: closeWithSuccess(t('proposal.success'), onClose),
  });
  const texts = {
    title: t(`actions.${action}.propose`),
    description: `${effect} ${t('proposal.description')}`,
    submit: t('proposal.submit'),
  };

  return (
    <FormDialog texts={texts} submission={submission} onClose={onClose}>
      {needsAmount && (
        <AmountField
          currency="USD"
          label={t(isIncomingType(type) ? 'proposal.countedAmount' : 'proposal.dispensedAmount')}
          description={t('proposal.amountHint', { amount: formatAmount(amount, 'USD') })}
          data-autofocus
          {...form.getInputProps('usdCents')}
        />
      )}
      {needsPreimage && (
        <TextInput
          label={t('proposal.preimage')}
          description={t('proposal.preimageHint')}
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('preimage')}
        />
      )}
      <ReasonField description={t('proposal.reasonHint')} data-autofocus {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
