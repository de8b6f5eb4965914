import type { FeeOption, TransferPreviewRequest } from '@wallet/api';
import { useMachine } from '@xstate/react';
import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { NoteField, useShowPaymentResult } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { ConfirmFooter } from './ConfirmFooter.tsx';
import { applySpeed, DEFAULT_SPEED } from './onchain-speed.ts';
import { PreviewFailure, PreviewFailureFooter } from './PreviewFailure.tsx';
import { sendMachine } from './send-machine.ts';
import { TransferSummary } from './TransferSummary.tsx';
import { useSubmitTransfer } from './use-submit-transfer.ts';

interface TransferReviewProps {
  /** Previewed on mount. Only its `speed` can change afterwards. */
  request: TransferPreviewRequest;
  /** Shown at the top in every state. */
  header: ReactNode;
  note: string;
  onChangeNote: (note: string) => void;
  onChooseSpeed: (feeOptions: FeeOption[]) => void;
}

/** Previews one payment, shows it and sends it. */
export function TransferReview({ request, header, note, onChangeNote, onChooseSpeed }: TransferReviewProps): ReactNode {
  const api = useApi();
  const submitTransfer = useSubmitTransfer(request);
  const [state, sendEvent] = useMachine(sendMachine, {
    input: { previewTransfer: () => api.previewTransfer(request), submitTransfer },
  });
  const { preview, error, transactionId } = state.context;
  useShowPaymentResult(transactionId);

  if (!preview) {
    const hasFailed = state.matches('previewFailed');
    const footer = hasFailed && <PreviewFailureFooter error={error} onRetry={() => sendEvent({ type: 'retry' })} />;
    return (
      <WalletScreen footer={footer}>
        {header}
        {hasFailed ? <PreviewFailure error={error} /> : <SummarySkeleton />}
      </WalletScreen>
    );
  }

  const speed = request.speed ?? DEFAULT_SPEED;
  const transfer = { preview: applySpeed(preview, speed), speed, note };
  const footer = (
    <ConfirmFooter
      request={request}
      transfer={transfer}
      error={error}
      isSubmitting={!state.matches('reviewing')}
      onConfirm={() => sendEvent({ type: 'confirm', transfer })}
    />
  );
  return (
    <WalletScreen footer={footer}>
      {header}
      <TransferSummary request={request} preview={transfer.preview} onChooseSpeed={onChooseSpeed} />
      <NoteField note={note} onChange={onChangeNote} />
    </WalletScreen>
  );
}
