import { getErrorMessage } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Button } from '../../ui/Button.tsx';
import { Keypad } from '../../ui/Keypad.tsx';
import { Column } from '../../ui/layout.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { PaymentGate } from '../availability/index.ts';
import { AmountDisplay, useAmountInput } from '../payments/index.ts';
import { useRate } from '../rates/index.ts';
import { usePaymentRestriction, useWallet, WalletScreen } from '../wallet/index.ts';
import { AmountPresets } from './AmountPresets.tsx';
import { checkAmount, getMaximumWithdrawalCents } from './check-amount.ts';
import { useWithdrawalLimit } from './queries.ts';
import { TargetLabel } from './TargetLabel.tsx';
import { WithdrawalAllowance } from './WithdrawalAllowance.tsx';

export function DollarAmountScreen({ navigation, route: { params } }: ScreenProps<'DollarAmount'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { walletId, type, target } = params;
  const restriction = usePaymentRestriction({ isDebit: type === 'withdraw' });
  const { data: wallet } = useWallet(walletId);
  const remainingCents = useWithdrawalLimit(walletId).data?.remainingCents;
  const input = useAmountInput('USD');
  useScreenTitle(t(`dollarTransfers.${type}.title`));

  const draft = { ...params, usdCents: input.amount };
  const bounds = { balances: wallet, remainingCents };
  const check = checkAmount(draft, { ...bounds, centsPerBtc: useRate().centsPerBtc });
  const hasPresets = target.rail === 'atm' || type === 'deposit';

  function openNextScreen(): void {
    if (check.result === 'needsConversion') {
      const request = { walletId, direction: 'btcToUsd' as const, outputAmount: check.shortfallCents };
      navigation.navigate('ConvertQuote', { request, withdrawal: draft });
    } else {
      navigation.navigate('DollarReview', draft);
    }
  }

  const footer = (
    <>
      <Keypad onKeyPress={input.pressKey} extraKey={target.rail === 'bank' ? 'decimalPoint' : undefined} />
      <FooterNote message={restriction} />
      <Button
        label={t(check.result === 'needsConversion' ? 'dollarTransfers.convertAndContinue' : 'common.review')}
        onPress={openNextScreen}
        isDisabled={input.amount === 0 || check.result === 'invalid' || restriction !== null}
      />
    </>
  );
  return (
    <PaymentGate walletId={walletId} features={[target.rail]}>
      <WalletScreen footer={footer}>
        <Column fillsHeight justify="center">
          <AmountDisplay text={input.text} unit="USD" />
          <Column justify="center" style={{ minHeight: 40 }}>
            {check.result === 'valid' && <TargetLabel target={target} />}
            {check.result === 'needsConversion' && (
              <FooterNote
                message={t('dollarTransfers.shortfall', { amount: formatAmount(check.shortfallCents, 'USD') })}
              />
            )}
            {check.result === 'invalid' && (
              <ErrorMessage message={getErrorMessage(check.errorCode, language, { remainingCents })} isCentered />
            )}
          </Column>
          {hasPresets && !restriction && <AmountPresets selectedCents={input.amount} onSelect={input.setAmount} />}
        </Column>
        {type === 'withdraw' && !restriction && (
          <WithdrawalAllowance
            balanceCents={wallet?.usdCents}
            remainingCents={remainingCents}
            maximumCents={getMaximumWithdrawalCents(target.rail, bounds)}
            onSelectMaximum={input.setAmount}
          />
        )}
      </WalletScreen>
    </PaymentGate>
  );
}
