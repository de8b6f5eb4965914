import type { WalletSelector } from '@wallet/api';
import { getBalance, getOtherCurrency } from '@wallet/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Keypad } from '../../ui/Keypad.tsx';
import { Column } from '../../ui/layout.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { usePaymentRestriction, useWallet, WalletScreen } from '../wallet/index.ts';
import { AmountDisplay } from './AmountDisplay.tsx';
import { BalanceSelector } from './BalanceSelector.tsx';
import type { AmountInput } from './use-amount-input.ts';

interface AmountEntryProps extends WalletSelector {
  input: AmountInput;
  /** The label of the button that enters the whole balance. */
  maximumLabel: string;
  /** A reason, other than the balance, why the amount is not accepted. */
  errorMessage?: string | null;
  onSubmit: () => void;
  /** Shown above the amount. */
  children?: ReactNode;
}

/** The screen on which the user types an amount to take from either balance. */
export function AmountEntry({
  walletId,
  input,
  maximumLabel,
  errorMessage,
  onSubmit,
  children,
}: AmountEntryProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const restriction = usePaymentRestriction();
  const { data: wallet } = useWallet(walletId);
  const { amount, currency, secondaryAmount } = input;
  const balance = wallet && getBalance(wallet, currency);
  const amountError = balance !== undefined && amount > balance ? describeCode('insufficient_balance') : errorMessage;

  const footer = (
    <>
      <Keypad onKeyPress={input.pressKey} extraKey={input.unit === 'USD' ? 'decimalPoint' : undefined} />
      <FooterNote message={restriction} />
      <Button
        label={t('common.review')}
        onPress={onSubmit}
        isDisabled={amount === 0 || Boolean(amountError) || restriction !== null}
      />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      {children}
      <Column fillsHeight align="center" justify="center">
        <AmountDisplay text={input.text} unit={input.unit} />
        {secondaryAmount !== null && (
          <Chip
            label={secondaryAmount}
            accessibleName={t('wallet.switchUnit', { amount: secondaryAmount })}
            icon={ArrowUpDown}
            onPress={input.switchUnit}
          />
        )}
        <Column justify="center" style={{ minHeight: 32, alignSelf: 'stretch' }}>
          <ErrorMessage message={amountError} isCentered />
          {amount === 0 && !amountError && <FooterNote message={t('wallet.enterAmount')} />}
        </Column>
      </Column>
      <BalanceSelector
        currency={currency}
        balance={balance}
        onSwitch={() => input.setAmount(0, getOtherCurrency(currency))}
        trailing={<TextButton label={maximumLabel} onPress={() => input.setAmount(balance ?? 0, currency)} />}
      />
    </WalletScreen>
  );
}
