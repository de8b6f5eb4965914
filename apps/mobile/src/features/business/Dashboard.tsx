import type { BusinessSummary } from '@wallet/api';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../api/use-pull-to-refresh.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { GradientHeaderScreen } from '../../ui/GradientHeaderScreen.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText, useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { BalanceTiles, DebtBanner, HomeBanner } from '../home/index.ts';
import { TodaySalesCard } from '../sales/index.ts';
import { TerminalsSection } from '../terminals/index.ts';
import { WalletPoller } from '../wallet/index.ts';

function BusinessBar({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  return (
    <Row style={styles.bar}>
      {!isCompact && !hasLargeText && (
        <Row style={styles.barIcon}>
          <IconCircle icon={Store} tone="onGradient" size={36} />
        </Row>
      )}
      <Text variant="barTitle" role="heading" color="white" style={styles.barTitle}>
        {business.displayName}
      </Text>
      <IconButton
        icon={QrCode}
        tone="onGradient"
        size={36}
        label={t('business.poster.title')}
        onPress={() => navigation.navigate('BusinessCode', { business })}
      />
      <IconButton
        icon={Settings}
        tone="onGradient"
        size={36}
        label={t('business.settings')}
        onPress={() => navigation.navigate('BusinessSettings', { businessId: business.id })}
      />
    </Row>
  );
}

export function Dashboard({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { walletId } = business;
  const hasLargeText = useHasLargeText();
  const chargeButton = (
    <Button
      fillsWidth={!hasLargeText}
      variant="onGradient"
      label={t('charge.title')}
      onPress={() => navigation.navigate('OwnerCharge', { business })}
    />
  );
  const header = (
    <>
      <BusinessBar business={business} />
      <HomeBanner walletId={walletId} />
      <DebtBanner walletId={walletId} />
      <BalanceTiles walletId={walletId} />
      {hasLargeText && chargeButton}
      <Row gap={8}>
        {!hasLargeText && chargeButton}
        <Button
          fillsWidth
          variant="secondaryOnGradient"
          label={t('taxes.shortTitle')}
          onPress={() => navigation.navigate('TaxLookup', { walletId })}
        />
        <IconButton
          icon={Ellipsis}
          tone="onGradient"
          size={SIZES.buttonHeight}
          label={t('business.more')}
          onPress={() => navigation.navigate('BusinessMenu', { business })}
        />
      </Row>
    </>
  );
  return (
    <GradientHeaderScreen {...usePullToRefresh()} gradient="business" header={header}>
      <WalletPoller walletId={walletId} />
      <TodaySalesCard />
      <TerminalsSection />
    </GradientHeaderScreen>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: -4, marginRight: -6 },
  barIcon: { paddingRight: 8 },
  barTitle: { flex: 1 },
});
