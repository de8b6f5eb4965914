import { Radio, Stack } from '@mantine/core';
import { type ErrorCode, hasErrorCode, isDefiniteRejection } from '@wallet/api';
import type { BusinessRejectionReason, KycRejectionReason } from '@wallet/domain';
import { type ReactNode, useRef } from 'react';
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

/** A conflict is uncertain after a lost response, because the earlier decision can be the operator's own. */
export type Conflict = 'conflict' | 'uncertainConflict';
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
  onConflict: (conflict: Conflict) => void;
  onClose: () => void;
}

export function DecisionDialog<Reason extends RejectionReason>(props: DecisionDialogProps<Reason>): ReactNode {
  const { status, queueName, caseTitle, rejectionReasons, sendDecision, onDecided, onConflict, onClose } = props;
  const { t } = useTranslation('reviews');
  const hasLostResponse = useRef(false);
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
    onError(error) {
      hasLostResponse.current ||= !isDefiniteRejection(error);
      if (hasErrorCode(error, ...CONFLICT_CODES)) {
        onConflict(hasLostResponse.current ? 'uncertainConflict' : 'conflict');
      }
    },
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
