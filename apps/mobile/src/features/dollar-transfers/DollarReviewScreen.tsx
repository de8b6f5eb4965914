import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import { CASH_CODE_LIFETIME_SECONDS, DOLLAR_TRANSACTION_TYPES, formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { AtmCard } from '../atms/index.ts';
import { PaymentGate } from '../availability/index.ts';
import { BankAccountRow } from '../banks/index.ts';
import { getBalanceName, usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { useSubmitDollarTransfer } from './use-submit-dollar-transfer.ts';

export function DollarReviewScreen({ navigation, route: { params: draft } }: ScreenProps<'DollarReview'>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const restriction = usePaymentRestriction({ isDebit: draft.type === 'withdraw' });
  const biometricIcon = useBiometricIcon();
  const isCompact = useIsCompact();
  const submission = useMutation({ mutationFn: useSubmitDollarTransfer(draft) });
  const errorMessage = describeError(submission.error);
  const isAmountRejected = hasErrorCode(submission.error, 'withdrawal_limit_exceeded', 'insufficient_balance');
  const { type, target } = draft;
  const amount = formatAmount(draft.usdCents, 'USD');

  const footer = (
    <>
      <ErrorMessage message={errorMessage && t('dollarTransfers.rejected', { reason: errorMessage })} isCentered />
      <FooterNote message={restriction} />
      {isAmountRejected ? (
        <Button label={t('convert.changeAmount')} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          icon={biometricIcon}
          label={target.rail === 'atm' ? t('dollarTransfers.getCode') : t(`dollarTransfers.${type}.confirm`)}
          onPress={() => submission.mutate()}
          isDisabled={restriction !== null}
          isBusy={submission.isPending}
        />
      )}
    </>
  );
  return (
    <PaymentGate walletId={draft.walletId} features={[target.rail]}>
      <WalletScreen footer={footer}>
        <AmountSummary
          icon={!isCompact && <CurrencyIcon currency="USD" size={56} />}
          amount={amount}
          description={t(`transactions.types.${DOLLAR_TRANSACTION_TYPES[target.rail][type]}`)}
        />
        {target.rail === 'atm' ? (
          <AtmCard atm={target.atm} />
        ) : (
          <Card variant="outlined" hasRows>
            <BankAccountRow bankAccount={target.bankAccount} />
          </Card>
        )}
        <Card hasRows>
          <DetailRow
            label={t(`dollarTransfers.${type}.balanceLabel`)}
            value={getBalanceName(draft.walletId, 'USD', t)}
          />
          {target.rail === 'atm' ? (
            <DetailRow
              label={t('dollarTransfers.codeValidity')}
              value={t('dollarTransfers.minutes', { minuteCount: CASH_CODE_LIFETIME_SECONDS / 60 })}
            />
          ) : (
            <DetailRow label={t('dollarTransfers.arrives')} value={t('dollarTransfers.bankDuration')} />
          )}
          <DetailRow label={t('transactions.fields.fee')} value={formatAmount(0, 'USD')} />
          <Divider />
          <DetailRow label={t('transactions.fields.total')} value={amount} />
        </Card>
      </WalletScreen>
    </PaymentGate>
  );
}
