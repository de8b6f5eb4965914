import type { CashCode } from '@wallet/api';
import { type CashCodeStatus, DOLLAR_TRANSACTION_TYPES, formatAmount } from '@wallet/domain';
import type { TFunction } from 'i18next';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { StatusView } from '../../ui/StatusView.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { PauseBanner } from '../availability/index.ts';
import { useUnconfirmedTransactions } from '../payments/index.ts';
import { TransferResultButtons } from '../transactions/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { ActiveCashCode } from './ActiveCashCode.tsx';
import { CancelCashCodeButton } from './CancelCashCodeButton.tsx';
import { useCashCode } from './cash-code-queries.ts';
import { CashCodeFreezeBanner } from './CashCodeFreezeBanner.tsx';
import { CashCodeOutcome } from './CashCodeOutcome.tsx';
import { CashCodeRetryButtons } from './CashCodeRetryButtons.tsx';

/** The state of a request for a code whose response was lost. */
function UnconfirmedRequest({ isVoid }: { isVoid: boolean }): ReactNode {
  const { t } = useTranslation();
  return isVoid ? (
    <StatusView icon={X} tone="danger" title={t('cashCodes.titles.void')} description={t('dollarTransfers.void')} />
  ) : (
    <StatusView
      icon={Hourglass}
      tone="warning"
      title={t('cashCodes.titles.unconfirmed')}
      description={t('cashCodes.unconfirmed')}
    />
  );
}

interface ResultFooterProps {
  cashCodeId: string;
  status: CashCodeStatus | 'void' | undefined;
  atmId: string | undefined;
}

function ResultFooter({ cashCodeId, status, atmId }: ResultFooterProps): ReactNode {
  if (status === 'expired' || status === 'canceled') {
    return <CashCodeRetryButtons cashCodeId={cashCodeId} atmId={atmId} />;
  }
  if (status === 'failed' || status === 'void') {
    return <CashCodeRetryButtons cashCodeId={cashCodeId} atmId={undefined} />;
  }
  return <TransferResultButtons transactionId={cashCodeId} hasReceipt={status === 'used'} />;
}

function getTitle({ type, status, usdCents }: CashCode, t: TFunction): string {
  // The ATM can have moved another amount than the code's.
  return status === 'used'
    ? t(`transactions.types.${DOLLAR_TRANSACTION_TYPES.atm[type]}`)
    : t(`cashCodes.${type}.title`, { amount: formatAmount(usdCents, 'USD') });
}

export function CashCodeScreen({ route }: ScreenProps<'CashCode'>): ReactNode {
  const { t } = useTranslation();
  const { cashCodeId } = route.params;
  const unconfirmedRequest = useUnconfirmedTransactions().find(({ id }) => id === cashCodeId);
  const { cashCode, query } = useCashCode(cashCodeId, { isEnabled: !unconfirmedRequest });
  const isUnexpired = useIsBefore(cashCode?.expiresAt);
  useScreenTitle(cashCode ? getTitle(cashCode, t) : t('cashCodes.title'));

  if (cashCode?.code && isUnexpired) {
    return (
      <WalletScreen footer={<CancelCashCodeButton cashCodeId={cashCodeId} />}>
        <PauseBanner feature="atm" />
        {cashCode.type === 'withdraw' && <CashCodeFreezeBanner cashCodeId={cashCodeId} />}
        <ActiveCashCode cashCode={cashCode} code={cashCode.code} />
      </WalletScreen>
    );
  }
  const isVoid = unconfirmedRequest?.status === 'void';
  const footer = (
    <ResultFooter cashCodeId={cashCodeId} status={isVoid ? 'void' : cashCode?.status} atmId={cashCode?.atmId} />
  );
  const fallback = unconfirmedRequest ? (
    <UnconfirmedRequest isVoid={isVoid} />
  ) : (
    <QueryFallback query={query} skeleton={<SummarySkeleton />} />
  );
  return <WalletScreen footer={footer}>{cashCode ? <CashCodeOutcome cashCode={cashCode} /> : fallback}</WalletScreen>;
}
