import { useRoute } from '@react-navigation/native';
import type { TransferPreview } from '@wallet/api';
import { formatAmount, formatEquivalent, isHighFee } from '@wallet/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { useBusiness } from '../../session/use-business.ts';
import { useUser } from '../../session/use-user.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { useHasLargeText, useIsCompact } from '../../ui/theme.ts';
import { useDollarValue } from '../payments/index.ts';
import { useRate } from '../rates/index.ts';
import { getBalanceName } from '../wallet/index.ts';
import { DestinationCard } from './DestinationCard.tsx';
import { formatFeeValue } from './format-fee-value.ts';
import { formatArrival, selectFeeOption } from './onchain-speed.ts';
import type { ReviewRequest } from './preview-transfer.ts';

interface TransferSummaryProps {
  request: ReviewRequest;
  preview: TransferPreview;
  /** Undefined if the amount was entered for one balance. */
  onSwitchBalance: (() => void) | undefined;
}

function BalanceRow({ request: { walletId, currency }, onSwitchBalance }: TransferSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const rowProps = { label: t('send.from'), value: getBalanceName(walletId, currency, t) };
  if (onSwitchBalance) {
    return <DetailRow {...rowProps} valueColor="primary" icon={ChevronsUpDown} onPress={onSwitchBalance} />;
  }
  return (!isCompact || walletId !== undefined) && <DetailRow {...rowProps} />;
}

function CommentRow({ request: { payRequest, initialNote: comment = '' } }: TransferSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const review = useRoute<ScreenProps<'SendReview'>['route']>().params;
  if (!payRequest?.maxCommentLength) {
    return null;
  }
  return (
    <DetailRow
      label={t('send.comment.label')}
      value={comment || t('send.comment.add')}
      valueColor="primary"
      icon={ChevronRight}
      onPress={() => navigation.navigate('SendComment', { review, payRequest })}
    />
  );
}

function ArrivalRow({ request: { currency, speed }, preview }: TransferSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const review = useRoute<ScreenProps<'SendReview'>['route']>().params;
  const feeOptions = preview.rail === 'onchain' ? preview.feeOptions : [];
  const feeOption = selectFeeOption(feeOptions, speed);
  if (!feeOption) {
    return <DetailRow label={t('send.arrives')} value={t('send.instantly')} />;
  }
  return (
    <DetailRow
      label={t('send.arrives')}
      value={formatArrival(feeOption, t)}
      valueColor="primary"
      icon={ChevronRight}
      onPress={() => navigation.navigate('OnchainSpeed', { review, currency, feeOptions })}
    />
  );
}

function CostRows({ request: { currency }, preview }: TransferSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { centsPerBtc } = useRate();
  const { amount, feeAmount } = preview;
  const feeType = feeAmount === 0 ? 'internal' : preview.rail;
  const fee = formatAmount(feeAmount, currency);
  const total = formatAmount(amount + feeAmount, currency);
  const showsDollarValues = currency === 'BTC' && feeAmount > 0 && centsPerBtc;
  return (
    <>
      <DetailRow
        label={t(`send.feeLabels.${feeType}`)}
        value={showsDollarValues ? `${fee} · ${formatFeeValue(preview, centsPerBtc)}` : fee}
      />
      <Divider />
      <DetailRow
        label={t(feeType === 'lightning' ? 'send.maximumTotal' : 'transactions.fields.total')}
        value={showsDollarValues ? `${total} · ${formatEquivalent(amount + feeAmount, currency, centsPerBtc)}` : total}
      />
    </>
  );
}

/** Renders nothing for a transfer between the user's own wallets. */
function FirstPaymentWarning({ username }: { username: string }): ReactNode {
  const { t } = useTranslation();
  const ownUsernames = [useUser().data?.username, useBusiness().data?.username];
  return !ownUsernames.includes(username) && <Banner icon={Info} message={t('send.firstPayment')} />;
}

export function TransferSummary(props: TransferSummaryProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const { request, preview } = props;
  const { currency } = request;
  const { amount, feeAmount, counterAmount } = preview;
  const dollarValue = useDollarValue(amount, currency);
  return (
    <>
      <AmountSummary
        icon={!isCompact && !hasLargeText && <CurrencyIcon currency={currency} size={56} />}
        amount={formatAmount(amount, currency)}
        secondaryAmount={counterAmount === undefined ? dollarValue : formatAmount(counterAmount, 'BTC')}
      />
      {preview.rail === 'onchain' && isHighFee(preview) && (
        <Banner message={t(feeAmount > amount ? 'send.feeAboveAmount' : 'send.highFee')} />
      )}
      <DestinationCard preview={preview} payRequest={request.payRequest} />
      {preview.rail === 'internal' && preview.recipient.isFirstPayment && (
        <FirstPaymentWarning username={preview.recipient.username} />
      )}
      {preview.rail !== 'internal' && preview.isInApp && (
        <Banner icon={Info} tone="success" message={t('send.inApp')} />
      )}
      <Card variant="outlined" hasRows>
        <BalanceRow {...props} />
        <ArrivalRow {...props} />
        <CommentRow {...props} />
        <CostRows {...props} />
      </Card>
    </>
  );
}
