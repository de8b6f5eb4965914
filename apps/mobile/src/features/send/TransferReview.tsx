import type { FeeOption, TransferPreviewRequest } from '@wallet/api';
import { useMachine } from '@xstate/react';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useApi } from '../../api/use-api.ts';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { NoteField } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { ChargeReview } from './ChargeReview.tsx';
import { ConfirmFooter } from './ConfirmFooter.tsx';
import { getCharge } from './get-charge.ts';
import { applySpeed, omitUnpayableSpeeds } from './onchain-speed.ts';
import { isDuplicatePayment, PreviewFailure, PreviewFailureFooter } from './PreviewFailure.tsx';
import { sendMachine } from './send-machine.ts';
import { TransferSummary } from './TransferSummary.tsx';
import { useSubmitTransfer } from './use-submit-transfer.ts';

interface TransferReviewProps {
  /** Previewed on mount. Only its `speed` can change afterwards. */
  request: TransferPreviewRequest;
  /** Hidden until the preview has responded, and for an invoice that is already paid, to prevent a second payment. */
  railSelector: ReactNode;
  note: string;
  onChangeNote: (note: string) => void;
  onChooseSpeed: (feeOptions: FeeOption[]) => void;
  onSubmitted: (transactionId: string) => void;
}

/** Previews one payment, shows it and sends it. */
export function TransferReview({
  request,
  railSelector,
  note,
  onChangeNote,
  onChooseSpeed,
  onSubmitted,
}: TransferReviewProps): ReactNode {
  const api = useApi();
  const submitTransfer = useSubmitTransfer(request);
  const [state, sendEvent] = useMachine(sendMachine, {
    input: { previewTransfer: () => api.previewTransfer(request).then(omitUnpayableSpeeds), submitTransfer },
  });
  const { preview, error, transactionId } = state.context;
  const handleSubmitted = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (transactionId) {
      handleSubmitted(transactionId);
    }
  }, [transactionId]);

  if (!preview) {
    const hasFailed = state.matches('previewFailed');
    const footer = hasFailed && <PreviewFailureFooter error={error} onRetry={() => sendEvent({ type: 'retry' })} />;
    return (
      <WalletScreen footer={footer}>
        {hasFailed && !isDuplicatePayment(error) && railSelector}
        {hasFailed ? <PreviewFailure error={error} /> : <SummarySkeleton />}
      </WalletScreen>
    );
  }

  const reviewProps = { request, error, isSubmitting: !state.matches('reviewing') };
  const charge = getCharge(preview);
  if (charge) {
    return (
      <ChargeReview
        {...reviewProps}
        preview={preview}
        charge={charge}
        onConfirm={(transfer) => sendEvent({ type: 'confirm', transfer })}
      />
    );
  }

  const transfer = { ...applySpeed(preview, request.speed), currency: request.currency, note };
  const footer = (
    <ConfirmFooter {...reviewProps} transfer={transfer} onConfirm={() => sendEvent({ type: 'confirm', transfer })} />
  );
  return (
    <WalletScreen footer={footer}>
      {railSelector}
      <TransferSummary request={request} preview={transfer.preview} onChooseSpeed={onChooseSpeed} />
      <NoteField note={note} onChange={onChangeNote} />
    </WalletScreen>
  );
}
