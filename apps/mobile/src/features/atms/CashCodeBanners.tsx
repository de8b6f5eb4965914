import type { CashCode } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { formatTime } from '@wallet/presentation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useMaskAmount } from '../../state/use-mask-amount.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useOpenCashCodes } from './cash-code-queries.ts';

function CashCodeBanner({ cashCode }: { cashCode: CashCode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const amount = useMaskAmount()(formatAmount(cashCode.usdCents, 'USD'));
  const time = formatTime(new Date(cashCode.expiresAt), useLanguage());
  const isUnexpired = useIsBefore(cashCode.expiresAt);
  const isClaimed = cashCode.status === 'claimed';
  if (!isUnexpired && !isClaimed) {
    return null;
  }
  return (
    <Card variant="outlined" style={{ paddingVertical: 4 }}>
      <ListRow
        leading={<IconCircle icon={QrCode} tone={isClaimed ? 'warning' : 'solid'} />}
        title={t(`cashCodes.${cashCode.type}.title`, { amount })}
        subtitle={isClaimed ? t('cashCodes.titles.claimed') : t('cashCodes.validUntil', { time })}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
        onPress={() => navigation.navigate('CashCode', { cashCodeId: cashCode.id })}
      />
    </Card>
  );
}

/** A link to each open cash code. */
export function CashCodeBanners(): ReactNode {
  return useOpenCashCodes()?.map((cashCode) => <CashCodeBanner key={cashCode.id} cashCode={cashCode} />);
}
