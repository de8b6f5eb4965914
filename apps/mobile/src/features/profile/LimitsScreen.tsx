import { useQuery } from '@tanstack/react-query';
import type { WalletSelector, WithdrawalLimit } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useBusiness } from '../../session/use-business.ts';
import { Card } from '../../ui/Card.tsx';
import { CardSkeleton } from '../../ui/CardSkeleton.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { buildLedgerKey, WalletScreen } from '../wallet/index.ts';

const LIMIT_ICONS = { withdrawal: ArrowDownToLine, conversion: ArrowLeftRight, bitcoinSend: ArrowUpRight };
const WALLET_TYPES = ['personal', 'business'] as const;

function LimitCard({
  name,
  limitCents,
  remainingCents,
}: WithdrawalLimit & { name: keyof typeof LIMIT_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="outlined" style={{ paddingTop: 8, gap: 8 }}>
      <ListRow
        leading={<IconCircle icon={LIMIT_ICONS[name]} tone={remainingCents > 0 ? 'primary' : 'warning'} />}
        title={t(`profile.limits.${name}.title`)}
        subtitle={t(`profile.limits.${name}.description`)}
      />
      <ProgressBar fraction={limitCents > 0 ? remainingCents / limitCents : 0} />
      <Row wraps justify="space-between" style={{ columnGap: 12 }}>
        <Text variant="label" isTabular>
          {t('profile.limits.remaining', { amount: formatAmount(remainingCents, 'USD') })}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {t('profile.limits.total', { amount: formatAmount(limitCents, 'USD') })}
        </Text>
      </Row>
    </Card>
  );
}

function WalletLimits({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const query = useQuery({
    queryKey: buildLedgerKey('limits', { walletId }),
    queryFn: () => Promise.all([api.getWithdrawalLimit({ walletId }), api.getDailyLimits({ walletId })]),
  });
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<CardSkeleton cardCount={3} />} />;
  }
  const [withdrawal, { conversion, bitcoinSend }] = query.data;
  return (
    <>
      <LimitCard name="withdrawal" {...withdrawal} />
      <LimitCard name="conversion" {...conversion} />
      <LimitCard name="bitcoinSend" {...bitcoinSend} />
      <SafetyNote message={t('profile.limits.note')} />
    </>
  );
}

export function LimitsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: business } = useBusiness();
  const [walletType, setWalletType] = useState<(typeof WALLET_TYPES)[number]>('personal');
  return (
    <WalletScreen>
      {business && (
        <SegmentedControl
          options={WALLET_TYPES.map((value) => ({ value, label: t(`profile.limits.${value}`) }))}
          selectedValue={walletType}
          onChange={setWalletType}
        />
      )}
      <WalletLimits walletId={walletType === 'business' ? business?.walletId : undefined} />
    </WalletScreen>
  );
}
