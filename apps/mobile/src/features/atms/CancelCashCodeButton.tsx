import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useIsOffline, useRefreshLedger } from '../wallet/index.ts';
import { useCacheCashCode } from './cash-code-queries.ts';

export function CancelCashCodeButton({ cashCodeId }: { cashCodeId: string }): ReactNode {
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
      cancellation.mutate(cashCodeId);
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
