import { getErrorMessage } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Keypad } from '../../ui/Keypad.tsx';
import { Column } from '../../ui/layout.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { PaymentGate } from '../availability/index.ts';
import { AmountDisplay, useAmountInput } from '../payments/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';

export function RefundAmountScreen({ navigation, route }: ScreenProps<'RefundAmount'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sale } = route.params;
  const { refundableCents } = sale;
  const restriction = usePaymentRestriction();
  const { text, amount: usdCents, pressKey, setAmount } = useAmountInput('USD');
  const enterRefundableAmount = useCallback(() => setAmount(refundableCents), [refundableCents, setAmount]);
  const needsInvoice = sale.refundRail === 'lightning';
  const isAboveSale = usdCents > refundableCents;

  const footer = (
    <>
      <Keypad onKeyPress={pressKey} extraKey="decimalPoint" />
      <FooterNote message={restriction} />
      <Button
        label={t(needsInvoice ? 'common.continue' : 'common.review')}
        onPress={() => navigation.navigate(needsInvoice ? 'RefundInvoice' : 'RefundReview', { sale, usdCents })}
        isDisabled={usdCents === 0 || isAboveSale || restriction !== null}
      />
    </>
  );
  return (
    <PaymentGate walletId={sale.transaction.walletId} features={[sale.refundRail]}>
      <WalletScreen footer={footer}>
        <Column fillsHeight align="center" justify="center" gap={4}>
          <AmountDisplay text={text} unit="USD" />
          <Chip
            tone="primary"
            label={t('refunds.refundAll', { amount: formatAmount(refundableCents, 'USD') })}
            onPress={enterRefundableAmount}
          />
          {isAboveSale ? (
            <ErrorMessage
              message={getErrorMessage('refund_exceeds_sale', language, { remainingCents: refundableCents })}
              isCentered
            />
          ) : (
            <FooterNote message={t(`refunds.hints.${sale.refundRail}`)} />
          )}
        </Column>
      </WalletScreen>
    </PaymentGate>
  );
}
