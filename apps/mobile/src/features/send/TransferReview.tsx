import { type Currency, getOtherCurrency } from '@wallet/domain';
import { useMachine } from '@xstate/react';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useApi } from '../../api/use-api.ts';
import { Column } from '../../ui/layout.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { PaymentGate } from '../availability/index.ts';
import { NoteField } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { ChargeSummary } from './ChargeSummary.tsx';
import { ConfirmFooter } from './ConfirmFooter.tsx';
import { getCharge } from './get-charge.ts';
import { applySpeed } from './onchain-speed.ts';
import { type InvoiceCache, previewTransfer, type ReviewRequest } from './preview-transfer.ts';
import { isDuplicatePayment, PreviewFailure, PreviewFailureFooter } from './PreviewFailure.tsx';
import { sendMachine } from './send-machine.ts';
import { TransferSummary } from './TransferSummary.tsx';
import { useSubmitTransfer } from './use-submit-transfer.ts';

interface TransferReviewProps {
  /** Previewed on mount. Only its `speed` can change afterwards. */
  request: ReviewRequest;
  invoiceCache: InvoiceCache;
  /** Hidden until the preview has responded, and for an invoice that is already paid, to prevent a second payment. */
  railSelector: ReactNode;
  /** Null while the currency of `request` is only a default. */
  chosenCurrency: Currency | null;
  onChooseCurrency: (currency: Currency) => void;
  note: string;
  onChangeNote: (note: string) => void;
  onSubmitted: (transactionId: string) => void;
}

/** Previews one payment, shows it and sends it. */
export function TransferReview(props: TransferReviewProps): ReactNode {
  const { request, railSelector, chosenCurrency, onChooseCurrency, note, onChangeNote } = props;
  const api = useApi();
  const submitTransfer = useSubmitTransfer(request);
  const [state, sendEvent] = useMachine(sendMachine, {
    input: { previewTransfer: () => previewTransfer(api, request, props.invoiceCache), submitTransfer },
  });
  const { preview, error, transactionId } = state.context;
  const handleSubmitted = useEffectEvent(props.onSubmitted);
  useEffect(() => {
    if (transactionId) {
      handleSubmitted(transactionId);
    }
  }, [transactionId]);

  const { currency, fixedSats, sendAll, payRequest } = request;
  const onSwitchBalance = fixedSats && !sendAll ? (): void => onChooseCurrency(getOtherCurrency(currency)) : undefined;
  const footerProps = { error, onRetry: (): void => sendEvent({ type: 'retry' }) };
  if (!preview) {
    const hasFailed = state.matches('previewFailed');
    const onPayWithBitcoin = currency === 'USD' ? onSwitchBalance : undefined;
    return (
      <WalletScreen footer={hasFailed && <PreviewFailureFooter {...footerProps} onPayWithBitcoin={onPayWithBitcoin} />}>
        {hasFailed && !isDuplicatePayment(error) && railSelector}
        {hasFailed ? <PreviewFailure error={error} /> : <SummarySkeleton />}
      </WalletScreen>
    );
  }

  const charge = getCharge(preview);
  const isSubmitting = !state.matches('reviewing');
  const transfer = { ...applySpeed(preview, request.speed), currency, note };
  const confirmProps = {
    request,
    transfer,
    isSubmitting,
    onConfirm: (): void => sendEvent({ type: 'confirm', transfer }),
  };
  return (
    <PaymentGate walletId={request.walletId} features={preview.quoteId ? [preview.rail, 'conversion'] : [preview.rail]}>
      <WalletScreen footer={<ConfirmFooter {...footerProps} {...confirmProps} />}>
        {/* Another balance or rail starts a new Review, which must not happen while this payment is in flight. */}
        <Column gap={12} aria-hidden={isSubmitting} style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}>
          {charge ? (
            <ChargeSummary
              request={request}
              preview={preview}
              charge={charge}
              chosenCurrency={chosenCurrency}
              onChooseCurrency={onChooseCurrency}
            />
          ) : (
            <>
              {railSelector}
              <TransferSummary request={request} preview={transfer.preview} onSwitchBalance={onSwitchBalance} />
              {!payRequest && <NoteField note={note} onChange={onChangeNote} />}
            </>
          )}
        </Column>
      </WalletScreen>
    </PaymentGate>
  );
}
