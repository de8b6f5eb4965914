import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import type { TabParams } from '../../routes/tabs.ts';
import { buildHeaderButton } from '../../ui/header-options.tsx';
import { IconButton, type IconButtonProps } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTransactions } from '../transactions/index.ts';
import { OfflineBanner, WalletScreen } from '../wallet/index.ts';
import { HistoryList } from './HistoryList.tsx';

function buildStatementButton(t: TFunction, onPress: () => void): IconButtonProps {
  return { icon: Download, label: t('history.statement.open'), onPress };
}

/** The History tab, which shows the personal wallet. */
export function HistoryScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'History'>): ReactNode {
  const { t } = useTranslation();
  const stackNavigation = useAppNavigation();
  const filters = route.params ?? {};
  const hasActivity = Boolean(useTransactions().transactions?.length);
  return (
    <Screen hasHeader={false} isScrollable={false}>
      <Row justify="space-between" style={{ minHeight: 52, paddingTop: 4 }}>
        <Text variant="title" role="heading">
          {t('history.title')}
        </Text>
        {hasActivity && (
          <IconButton
            {...buildStatementButton(t, () => stackNavigation.navigate('Statement', { period: filters.period }))}
          />
        )}
      </Row>
      <OfflineBanner />
      <HistoryList filters={filters} onChangeFilters={(nextFilters) => navigation.replaceParams(nextFilters)} />
    </Screen>
  );
}

export function WalletHistoryScreen({ navigation, route }: ScreenProps<'WalletHistory'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, ...filters } = route.params;
  const { period } = filters;
  useLayoutEffect(() => {
    const button = buildStatementButton(t, () => navigation.navigate('Statement', { walletId, period }));
    navigation.setOptions(buildHeaderButton('right', button));
  }, [navigation, period, t, walletId]);

  return (
    <WalletScreen isScrollable={false}>
      <HistoryList
        walletId={walletId}
        filters={filters}
        onChangeFilters={(nextFilters) => navigation.replaceParams({ ...nextFilters, walletId })}
      />
    </WalletScreen>
  );
}
