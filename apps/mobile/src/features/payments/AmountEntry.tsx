import type { WalletSelector } from '@wallet/api';
import { getBalance, type PausableFeature } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { PaymentGate } from '../availability/index.ts';
import { usePaymentRestriction, useWallet, WalletScreen } from '../wallet/index.ts';
import { AmountKeypad } from './AmountKeypad.tsx';
import { BalanceSelector } from './BalanceSelector.tsx';
import { TypedAmount } from './TypedAmount.tsx';
import type { AmountInput } from './use-amount-input.ts';

interface AmountEntryProps extends WalletSelector {
  /** What the payment needs. */
  features: PausableFeature[];
  /** A button for what still works while one of `features` is paused. */
  pausedAction?: ReactNode;
  input: AmountInput;
  /** The label of the button that enters the whole balance. */
  maximumLabel: string;
  /** A reason, other than the balance, why the amount is not accepted. */
  errorMessage?: string | null;
  /** Shown below an accepted amount. */
  hint?: string | null;
  /** Shown until an amount is entered. */
  emptyHint?: string;
  onSubmit: () => void;
  /** Shown above the amount. */
  children?: ReactNode;
}

/** The screen on which the user types an amount to take from a balance. */
export function AmountEntry({
  walletId,
  features,
  pausedAction,
  input,
  maximumLabel,
  errorMessage,
  hint,
  emptyHint,
  onSubmit,
  children,
}: AmountEntryProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const restriction = usePaymentRestriction();
  const { data: wallet } = useWallet(walletId);
  const { amount, currency } = input;
  const balance = wallet && getBalance(wallet, currency);
  const amountError = balance !== undefined && amount > balance ? describeCode('insufficient_balance') : errorMessage;

  const footer = (
    <>
      <AmountKeypad input={input} />
      <FooterNote message={restriction} />
      <Button
        label={t('common.review')}
        onPress={onSubmit}
        isDisabled={amount === 0 || Boolean(amountError) || restriction !== null}
      />
    </>
  );
  return (
    <PaymentGate walletId={walletId} features={features} action={pausedAction}>
      <WalletScreen footer={footer}>
        <Column fillsHeight>
          {children}
          <TypedAmount
            input={input}
            errorMessage={amountError}
            hint={amount === 0 ? emptyHint : hint}
            placeholderHint={amount === 0 ? t('wallet.enterAmount') : null}
          />
          <BalanceSelector
            currency={currency}
            balance={balance}
            maximumLabel={maximumLabel}
            onSelectCurrency={input.setCurrency}
            onSelectMaximum={input.setMaximum}
          />
        </Column>
      </WalletScreen>
    </PaymentGate>
  );
}
