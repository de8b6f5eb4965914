import type { TransferPreview } from '@wallet/api';
import { type Currency, formatAmount, formatEquivalent } from '@wallet/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useRate } from '../rates/index.ts';

export function TransferSummary({ preview, currency }: { preview: TransferPreview; currency: Currency }): ReactNode {
  const { t } = useTranslation();
  const { centsPerBtc } = useRate();
  const { amount, feeAmount, recipient } = preview;
  return (
    <>
      <AmountSummary
        icon={<CurrencyIcon currency={currency} size={56} />}
        amount={formatAmount(amount, currency)}
        secondaryAmount={currency === 'BTC' && centsPerBtc ? formatEquivalent(amount, currency, centsPerBtc) : null}
      />
      <Card hasRows>
        <ListRow
          leading={<Avatar name={recipient.displayName} />}
          title={t('send.toName', { name: recipient.displayName })}
          subtitle={`@${recipient.username}`}
          trailing={<Badge icon={BadgeCheck} tone="success" label={t('identity.status.approved.badge')} />}
        />
      </Card>
      {recipient.isFirstPayment && <Banner icon={Info} message={t('send.firstPayment')} />}
      <Card variant="outlined" hasRows>
        <DetailRow label={t('send.from')} value={t(`wallet.balanceNames.${currency}`)} />
        <DetailRow label={t('send.arrives')} value={t('send.instantly')} />
        <DetailRow label={t('transactions.fields.fee')} value={formatAmount(feeAmount, currency)} />
        <Divider />
        <DetailRow label={t('transactions.fields.total')} value={formatAmount(amount + feeAmount, currency)} />
      </Card>
    </>
  );
}
