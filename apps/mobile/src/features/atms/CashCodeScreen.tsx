import { useMutation } from '@tanstack/react-query';
import type { CashCode } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { ResultButtons } from '../../ui/ResultButtons.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { PauseBanner } from '../availability/index.ts';
import { useUnconfirmedTransactions } from '../payments/index.ts';
import { useIsOffline, useRefreshLedger, WalletScreen } from '../wallet/index.ts';
import { ActiveCashCode } from './ActiveCashCode.tsx';
import { useCacheCashCode, useCashCode } from './cash-code-queries.ts';
import { CashCodeFreezeBanner } from './CashCodeFreezeBanner.tsx';
import { CashCodeOutcome } from './CashCodeOutcome.tsx';

function CancelButton({ id }: Pick<CashCode, 'id'>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const { alerts } = useDevice();
  const isOffline = useIsOffline();
  const cancellation = useMutation({
    mutationFn: useApi().cancelCashCode,
    onSuccess: useCacheCashCode(),
    onSettled: useRefreshLedger(),
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: t('cashCodes.cancelTitle'),
      message: t('cashCodes.cancelMessage'),
      confirmLabel: t('cashCodes.cancel'),
      cancelLabel: t('cashCodes.keep'),
    });
    if (isConfirmed) {
      cancellation.mutate(id);
    }
  }

  return (
    <>
      <ErrorMessage message={describeError(cancellation.error)} isCentered />
      {isOffline && <FooterNote message={t('cashCodes.offline')} />}
      <Button
        variant="danger"
        label={t('cashCodes.cancel')}
        onPress={() => void confirmCancellation()}
        isDisabled={isOffline}
        isBusy={cancellation.isPending}
      />
    </>
  );
}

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

export function CashCodeScreen({ route }: ScreenProps<'CashCode'>): ReactNode {
  const { t } = useTranslation();
  const { cashCodeId } = route.params;
  const unconfirmedRequest = useUnconfirmedTransactions().find(({ id }) => id === cashCodeId);
  const { cashCode, query } = useCashCode(cashCodeId, { isEnabled: !unconfirmedRequest });
  const isUnexpired = useIsBefore(cashCode?.expiresAt);
  useScreenTitle(
    cashCode ? t(`cashCodes.${cashCode.type}.title`, { amount: formatAmount(cashCode.usdCents, 'USD') }) : '',
  );

  if (cashCode?.code && isUnexpired) {
    return (
      <WalletScreen footer={<CancelButton id={cashCodeId} />}>
        <PauseBanner feature="atm" />
        {cashCode.type === 'withdraw' && <CashCodeFreezeBanner cashCodeId={cashCodeId} />}
        <ActiveCashCode cashCode={cashCode} code={cashCode.code} />
      </WalletScreen>
    );
  }
  const fallback = unconfirmedRequest ? (
    <UnconfirmedRequest isVoid={unconfirmedRequest.status === 'void'} />
  ) : (
    <QueryFallback query={query} skeleton={<SummarySkeleton />} />
  );
  return (
    <WalletScreen footer={<ResultButtons transactionId={cashCodeId} hasReceipt={cashCode?.status === 'used'} />}>
      {cashCode ? <CashCodeOutcome cashCode={cashCode} /> : fallback}
    </WalletScreen>
  );
}
