import { Radio, Stack } from '@mantine/core';
import { type ErrorCode, hasErrorCode } from '@wallet/api';
import type { BusinessRejectionReason, KycRejectionReason } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { optionalReasonSchema, ReasonField } from '../../forms/fields.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import type { ReviewQueue } from './queues.ts';

const CONFLICT_CODES: ErrorCode[] = [
  'kyc_already_decided',
  'recovery_already_decided',
  'case_already_decided',
  'not_found',
];

export type RejectionReason = KycRejectionReason | BusinessRejectionReason;
export type Decision<Reason> = { note?: string } & ({ status: 'approved' } | { status: 'rejected'; reason: Reason });

interface DecisionDialogProps<Reason> {
  status: 'approved' | 'rejected';
  queueName: ReviewQueue['name'];
  caseTitle: string;
  rejectionReasons: readonly Reason[];
  sendDecision: (decision: Decision<Reason>) => Promise<void>;
  onDecided: () => void;
  /** Another operator decided the case first, or the user withdrew it. */
  onConflict: () => void;
  onClose: () => void;
}

export function DecisionDialog<Reason extends RejectionReason>(props: DecisionDialogProps<Reason>): ReactNode {
  const { status, queueName, caseTitle, rejectionReasons, sendDecision, onDecided, onConflict, onClose } = props;
  const { t } = useTranslation('reviews');
  const texts = {
    ...t(`decisions.${status}`, { returnObjects: true, name: caseTitle }),
    description: t(status === 'approved' ? `${queueName}.approvalEffect` : 'rejectionEffect'),
  };
  const { form, submission } = useRequestForm({
    initialValues: { status, reason: '', note: '' },
    schema: z.discriminatedUnion('status', [
      z.object({ status: z.literal('approved'), note: optionalReasonSchema }),
      z.object({
        status: z.literal('rejected'),
        reason: z.literal(rejectionReasons, t('reasonRequired')),
        note: optionalReasonSchema,
      }),
    ]),
    sendRequest: sendDecision,
    onSuccess: closeWithSuccess(texts.success, onDecided),
    onError: (error) => hasErrorCode(error, ...CONFLICT_CODES) && onConflict(),
  });

  return (
    <FormDialog texts={texts} submission={submission} isDestructive={status === 'rejected'} onClose={onClose}>
      {status === 'rejected' && (
        <Radio.Group label={t('rejectionReason')} {...form.getInputProps('reason')}>
          <Stack gap="sm" my={6}>
            {rejectionReasons.map((reason: RejectionReason) => (
              <Radio key={reason} value={reason} label={t(`rejectionReasons.${reason}`)} data-autofocus />
            ))}
          </Stack>
        </Radio.Group>
      )}
      <ReasonField label={t('note')} rows={2} data-autofocus {...form.getInputProps('note')} />
    </FormDialog>
  );
}
