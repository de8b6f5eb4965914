import type { TransferPreview } from '@wallet/api';
import { type Currency, getOtherCurrency, type PausableFeature } from '@wallet/domain';
import { useMachine } from '@xstate/react';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useApi } from '../../api/use-api.ts';
import { Button } from '../../ui/Button.tsx';
import { FadeInView } from '../../ui/motion.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { PaymentGate, usePauses } from '../availability/index.ts';
import { NoteField } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { ChargeSummary } from './ChargeSummary.tsx';
import { ConfirmFooter } from './ConfirmFooter.tsx';
import { getCharge } from './get-charge.ts';
import { applySpeed } from './onchain-speed.ts';
import { getPause, getUnavailableFeature, isDuplicatePayment } from './preview-errors.ts';
import { type InvoiceCache, previewTransfer, type ReviewRequest } from './preview-transfer.ts';
import { PreviewFailure } from './PreviewFailure.tsx';
import { PreviewFailureFooter } from './PreviewFailureFooter.tsx';
import { type RailChoice, RailSelector } from './RailSelector.tsx';
import { sendMachine } from './send-machine.ts';
import { TransferSummary } from './TransferSummary.tsx';
import { useAlternative } from './use-alternative.ts';
import { useSubmitTransfer } from './use-submit-transfer.ts';

function getRequiredFeatures({ rail, quoteId }: TransferPreview): PausableFeature[] {
  return quoteId ? [rail, 'conversion'] : [rail];
}

/** Returns false if the amount was entered for one balance. */
function canSwitchBalance({ amount, fixedSats, sendAll }: ReviewRequest): boolean {
  return !sendAll && (amount === undefined || fixedSats !== undefined);
}

interface TransferReviewProps {
  /** Previewed on mount. Only its `speed` can change afterwards. */
  request: ReviewRequest;
  invoiceCache: InvoiceCache;
  /** Undefined unless the destination is a unified code. */
  railChoice: RailChoice | undefined;
  /** Null while the currency of `request` is only a default. */
  chosenCurrency: Currency | null;
  onChooseCurrency: (currency: Currency) => void;
  note: string;
  onChangeNote: (note: string) => void;
  onSubmitted: (transactionId: string) => void;
}

/** Previews one payment, shows it and sends it. */
export function TransferReview(props: TransferReviewProps): ReactNode {
  const { request, railChoice, chosenCurrency, onChooseCurrency, note, onChangeNote } = props;
  const { currency } = request;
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

  const onSwitchBalance = canSwitchBalance(request)
    ? (): void => onChooseCurrency(getOtherCurrency(currency))
    : undefined;
  const features = preview ? getRequiredFeatures(preview) : [];
  const [pause] = usePauses(features);
  const unavailableFeature = preview ? pause?.feature : getUnavailableFeature(error);
  const alternative = useAlternative(unavailableFeature, { currency, onSwitchBalance, railChoice });
  const railSelector = railChoice && <RailSelector {...railChoice} />;
  const footerProps = { error, onRetry: (): void => sendEvent({ type: 'retry' }) };

  if (state.matches('previewFailed')) {
    // The address of an invoice that is already paid must not be offered, because that would pay twice.
    const canChooseRail = !isDuplicatePayment(error) && !getPause(error);
    return (
      <WalletScreen footer={<PreviewFailureFooter {...footerProps} alternative={alternative} />}>
        {canChooseRail && railSelector}
        <PreviewFailure error={error} />
      </WalletScreen>
    );
  }
  if (!preview) {
    return (
      <WalletScreen>
        <SummarySkeleton />
      </WalletScreen>
    );
  }

  const charge = getCharge(preview);
  const isSubmitting = !state.matches('reviewing');
  const transfer = { ...applySpeed(preview, request.speed), currency, note };
  const footer = (
    <ConfirmFooter
      {...footerProps}
      request={request}
      transfer={transfer}
      isSubmitting={isSubmitting}
      onConfirm={() => sendEvent({ type: 'confirm', transfer })}
    />
  );
  // Another balance or rail starts a new Review, which must not happen while this payment is in flight.
  const pausedAction = alternative && <Button {...alternative} isDisabled={isSubmitting} />;
  return (
    <PaymentGate walletId={request.walletId} features={features} action={pausedAction}>
      <WalletScreen footer={footer}>
        <FadeInView aria-hidden={isSubmitting} style={{ gap: 12, pointerEvents: isSubmitting ? 'none' : 'auto' }}>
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
              {!request.payRequest && <NoteField note={note} onChange={onChangeNote} />}
            </>
          )}
        </FadeInView>
      </WalletScreen>
    </PaymentGate>
  );
}
