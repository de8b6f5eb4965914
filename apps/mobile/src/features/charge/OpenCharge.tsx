import { usePreventRemove } from '@react-navigation/native';
import type { Charge } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../device/use-keep-awake.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText, useIsCompact } from '../../ui/theme.ts';
import { TitleBar } from '../../ui/TitleBar.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useCopyText } from '../../ui/use-copy-text.ts';
import { CodeLayout, InvoiceCountdown } from '../receive/index.ts';
import { OfflineBanner } from '../wallet/index.ts';
import type { CancelFailure } from './charge-machine.ts';

/** This screen has no tabs, so on a short phone its code can be larger than that of Receive. */
const MIN_QR_SIZE = 232;

interface OpenChargeProps {
  charge: Charge;
  businessName: string;
  isCanceling: boolean;
  cancelFailure: CancelFailure | null;
  onCancel: () => void;
  /** Returns to the keypad and leaves the charge payable. */
  onDismiss: () => void;
}

/** The QR code that the customer scans. */
export function OpenCharge({
  charge,
  businessName,
  isCanceling,
  cancelFailure,
  onCancel,
  onDismiss,
}: OpenChargeProps): ReactNode {
  const { t } = useTranslation();
  const { paymentRequest, amountSats } = charge;
  const { isCopied, copyText } = useCopyText(paymentRequest);
  const isLightning = charge.rail === 'lightning' && amountSats !== null;
  const isPaymentInProgress = cancelFailure === 'paymentInProgress';
  const hasTallFooter = useHasLargeText() && cancelFailure !== null;
  useKeepAwake();
  usePreventRemove(true, onCancel);
  useAnnouncement(t('receive.waiting'));

  const footer = cancelFailure ? (
    <>
      {isPaymentInProgress ? (
        <Banner icon={Hourglass} message={t('charge.paymentInProgress')} />
      ) : (
        <ErrorMessage message={t('charge.cancelFailed')} isCentered />
      )}
      <Row gap={12}>
        <Button fillsWidth variant="secondary" label={t('charge.newCharge')} onPress={onDismiss} />
        <Button
          fillsWidth
          variant={isPaymentInProgress ? 'secondary' : 'primary'}
          label={t(isPaymentInProgress ? 'charge.cancel' : 'common.retry')}
          onPress={onCancel}
        />
      </Row>
    </>
  ) : (
    <Button variant="secondary" label={t('charge.cancel')} onPress={onCancel} isBusy={isCanceling} />
  );
  const amount = (
    <Text variant={useIsCompact() ? 'title' : 'display'} align="center" shrinksToFit>
      {formatAmount(charge.usdCents, 'USD')}
    </Text>
  );
  return (
    <Screen hasHeader={false} footer={footer}>
      <TitleBar
        title={businessName}
        subtitle={charge.note}
        leftButton={{ icon: X, label: t('common.close'), onPress: onCancel }}
        rightButton={{
          icon: isCopied ? Check : Copy,
          label: t(isCopied ? 'common.copied' : 'common.copy'),
          onPress: copyText,
        }}
      />
      <OfflineBanner />
      <CodeLayout
        title={amount}
        description={
          isLightning
            ? t('charge.anyLightningWallet', { amount: formatAmount(amountSats, 'BTC') })
            : t('charge.scanWithApp')
        }
        qrValue={isLightning ? `lightning:${paymentRequest.toUpperCase()}` : paymentRequest}
        qrLabel={t('charge.qrCode')}
        minQrSize={MIN_QR_SIZE}
        maxQrSize={hasTallFooter ? MIN_QR_SIZE : undefined}
      >
        {!cancelFailure && <InvoiceCountdown invoice={charge} />}
      </CodeLayout>
    </Screen>
  );
}
