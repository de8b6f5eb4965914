import type { WalletSelector } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useIsBefore } from '../../api/countdown.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { ChargeEntry } from './ChargeEntry.tsx';
import { ExpiredCharge } from './ExpiredCharge.tsx';
import { OpenCharge } from './OpenCharge.tsx';
import { PaidCharge, type Seller } from './PaidCharge.tsx';
import { useChargeMachine } from './use-charge-machine.ts';

interface ChargeFlowProps extends WalletSelector {
  terminalId?: string;
  seller: Seller;
  settlementCurrency: Currency;
  /** Shown above the keypad. */
  titleBar: ReactNode;
  /** Leaves the flow after a payment. Cashier mode has no other screen to return to. */
  onClose?: () => void;
}

/** Takes one payment after another. A cashier passes `terminalId`, and the owner the business's `walletId`. */
export function ChargeFlow({
  walletId,
  terminalId,
  seller,
  settlementCurrency,
  titleBar,
  onClose,
}: ChargeFlowProps): ReactNode {
  const [state, sendEvent] = useChargeMachine(walletId, terminalId);
  const { request, charge, error, cancelFailure } = state.context;
  // This is not a state of the machine: after a restart, the first response can correct a phone's clock backward.
  const isOverdue = !useIsBefore(charge?.expiresAt) && state.matches({ unpaid: 'waiting' });
  useHapticFeedback(error || cancelFailure ? 'failure' : undefined);

  function startNewCharge(): void {
    sendEvent({ type: 'reset' });
  }

  if (!charge) {
    return (
      <ChargeEntry
        titleBar={titleBar}
        settlementCurrency={settlementCurrency}
        initialRequest={request}
        error={error}
        isSubmitting={state.matches('creating')}
        onSubmit={(nextRequest) => sendEvent({ type: 'create', request: nextRequest })}
      />
    );
  }
  if (state.matches('paid')) {
    return <PaidCharge charge={charge} seller={seller} onNewCharge={startNewCharge} onClose={onClose} />;
  }
  if (isOverdue || state.matches({ unpaid: 'expired' })) {
    return (
      <ExpiredCharge
        titleBar={titleBar}
        charge={charge}
        onRenew={() => sendEvent({ type: 'create', request })}
        onNewCharge={startNewCharge}
      />
    );
  }
  return (
    <OpenCharge
      charge={charge}
      businessName={seller.businessName}
      isCanceling={state.matches({ unpaid: 'canceling' })}
      cancelFailure={cancelFailure}
      onCancel={() => sendEvent({ type: 'cancel' })}
      onDismiss={startNewCharge}
    />
  );
}
