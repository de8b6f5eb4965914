import type { Invoice } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ShareButtons } from '../../ui/ShareButtons.tsx';
import { Text } from '../../ui/Text.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useDollarValue } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { CodeLayout } from './CodeLayout.tsx';
import { InvoiceCountdown } from './InvoiceCountdown.tsx';
import { InvoiceCurrencyCard } from './InvoiceCurrencyCard.tsx';

function EditAmountButton({ invoice: { amountSats, note } }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const amount = amountSats === null ? null : formatAmount(amountSats, 'BTC');
  return (
    <Touchable
      label={amount ? t('receive.editAmount', { amount }) : t('receive.addAmount')}
      onPress={() => navigation.navigate('ReceiveAmount', { amountSats, note })}
      hitSlop={8}
    >
      <Row gap={8} justify="center">
        <Text variant="title" color={amount ? 'text' : 'primary'} shrinksToFit style={{ flexShrink: 1 }}>
          {amount ?? t('receive.addAmount')}
        </Text>
        <Icon icon={Pencil} color="primary" />
      </Row>
    </Touchable>
  );
}

/** A Lightning invoice that can still be paid. */
export function OpenInvoice({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { amountSats, note, paymentRequest } = invoice;
  const dollarValue = useDollarValue(amountSats ?? 0, 'BTC');
  const descriptionParts = amountSats === null ? [note || t('receive.anyAmount')] : [dollarValue, note];
  return (
    <WalletScreen footer={<ShareButtons text={paymentRequest} />}>
      <CodeLayout
        title={<EditAmountButton invoice={invoice} />}
        description={descriptionParts.filter(Boolean).join(' · ')}
        qrValue={`lightning:${paymentRequest.toUpperCase()}`}
        qrLabel={t('receive.invoiceQrCode')}
      >
        <InvoiceCountdown invoice={invoice} />
        <InvoiceCurrencyCard invoice={invoice} />
      </CodeLayout>
    </WalletScreen>
  );
}
