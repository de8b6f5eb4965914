import type { WalletSelector } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressCard } from '../../ui/ProgressCard.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { FreezeGate, PauseBanner, usePause } from '../availability/index.ts';
import { BankAccountList, BankAccountRow } from '../banks/index.ts';
import { useRate } from '../rates/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { hasOnlySats } from './check-amount.ts';
import { useWithdrawalLimit } from './queries.ts';

const CHEVRON = <Icon icon={ChevronRight} color="textMuted" />;

function DailyLimit({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const { data: limit } = useWithdrawalLimit(walletId);
  if (!limit) {
    return null;
  }
  const amounts = {
    remaining: formatAmount(limit.remainingCents, 'USD'),
    limit: formatAmount(limit.limitCents, 'USD'),
  };
  return (
    <>
      <SectionLabel label={t('dollarTransfers.dailyLimit')} />
      <ProgressCard
        icon={<Icon icon={Gauge} size={16} />}
        label={t('dollarTransfers.remaining', amounts)}
        value={t('dollarTransfers.ofLimit', amounts)}
        fraction={limit.remainingCents / limit.limitCents}
      />
    </>
  );
}

function ConversionOffer(): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { isUnavailable } = useRate();
  if (usePause('conversion')) {
    return <PauseBanner feature="conversion" />;
  }
  return isUnavailable ? (
    <Banner message={describeCode('rate_unavailable')} />
  ) : (
    <Banner icon={ArrowLeftRight} tone="primary" message={t('dollarTransfers.onlySats')} />
  );
}

/** The first screen of Deposit and Withdraw, on which the user chooses a bank account or cash. */
export function DollarMethodScreen({ navigation, route: { params } }: ScreenProps<'DollarMethod'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, type } = params;
  const { data: wallet } = useWallet(walletId);
  const isBankPaused = usePause('bank') !== undefined;
  const isAtmPaused = usePause('atm') !== undefined;
  const isCompact = useIsCompact();
  useScreenTitle(t(`dollarTransfers.${type}.title`));
  return (
    <FreezeGate walletId={walletId}>
      <WalletScreen>
        {!isCompact && (
          <Heading title={t(`dollarTransfers.${type}.heading`)} description={t('dollarTransfers.noFee')} />
        )}
        {type === 'withdraw' && hasOnlySats(wallet) && <ConversionOffer />}
        <SectionLabel label={t(`dollarTransfers.${type}.bankSection`)} />
        {isBankPaused ? (
          <PauseBanner feature="bank" />
        ) : (
          <BankAccountList
            walletId={walletId}
            renderRow={(bankAccount) => (
              <BankAccountRow
                bankAccount={bankAccount}
                trailing={CHEVRON}
                onPress={() =>
                  navigation.navigate('DollarAmount', { ...params, target: { rail: 'bank', bankAccount } })
                }
              />
            )}
          />
        )}
        <SectionLabel label={t('dollarTransfers.cashSection')} />
        {isAtmPaused ? (
          <PauseBanner feature="atm" />
        ) : (
          <Card variant="outlined" hasRows>
            <ListRow
              leading={<IconCircle icon={Banknote} tone="success" />}
              title={t('dollarTransfers.atAtm')}
              subtitle={t('dollarTransfers.atAtmDescription')}
              trailing={CHEVRON}
              onPress={() => navigation.navigate('Atms', params)}
            />
          </Card>
        )}
        {type === 'withdraw' && <DailyLimit walletId={walletId} />}
      </WalletScreen>
    </FreezeGate>
  );
}
