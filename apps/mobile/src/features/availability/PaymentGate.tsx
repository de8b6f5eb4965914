import type { WalletSelector } from '@wallet/api';
import type { ReactNode } from 'react';
import { FreezeGate } from './FrozenWallet.tsx';
import { PauseGate, type PauseGateProps } from './PausedView.tsx';

/** Wraps each screen of a money action, so that the user sees a freeze or a pause before an amount or a PIN. */
export function PaymentGate({ walletId, ...pauseProps }: WalletSelector & PauseGateProps): ReactNode {
  return (
    <FreezeGate walletId={walletId}>
      <PauseGate {...pauseProps} />
    </FreezeGate>
  );
}
