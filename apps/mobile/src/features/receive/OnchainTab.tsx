import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressCard } from '../../ui/AddressCard.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { ShareButtons } from '../../ui/ShareButtons.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { useOpenTransaction } from '../transactions/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { CodeLayout, CodeTitle, SHORT_CODE_QR_SIZE } from './CodeLayout.tsx';
import { InvoiceCurrencyCard } from './InvoiceCurrencyCard.tsx';
import { InvoiceFallback } from './InvoiceFallback.tsx';
import { InvoicePayment } from './InvoicePayment.tsx';
import type { TrackedInvoice } from './use-invoice.ts';
import { WaitingStatus } from './WaitingStatus.tsx';

/** An address is credited even after its invoice has expired, so this tab has no countdown and no expired state. */
export function OnchainTab({ invoice, creation, renewInvoice }: TrackedInvoice): ReactNode {
  const { t } = useTranslation();
  const openTransaction = useOpenTransaction();
  const isCompact = useIsCompact();
  if (!invoice?.address) {
    return <InvoiceFallback creation={creation} />;
  }
  const { address, transaction } = invoice;
  if (transaction?.status === 'pending' || transaction?.status === 'completed') {
    return (
      <InvoicePayment transaction={transaction} renewal={{ label: t('receive.newAddress'), onPress: renewInvoice }} />
    );
  }
  return (
    <WalletScreen footer={<ShareButtons text={address} />}>
      {transaction?.failureReason && (
        <Banner message={t('receive.lastPaymentFailed')} onPress={() => openTransaction(transaction)} />
      )}
      <CodeLayout
        title={!isCompact && <CodeTitle text={t('receive.onchainTitle')} />}
        description={t('receive.onchainDescription')}
        qrValue={`bitcoin:${address.toUpperCase()}`}
        qrLabel={t('receive.addressQrCode')}
        maxQrSize={SHORT_CODE_QR_SIZE}
      >
        <WaitingStatus />
        <AddressCard label={t('receive.address')} address={address} />
        <InvoiceCurrencyCard invoice={invoice} />
      </CodeLayout>
    </WalletScreen>
  );
}
