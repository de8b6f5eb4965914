import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePullToRefresh } from '../../api/use-pull-to-refresh.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useIsKycIncomplete } from '../../session/use-user.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { GradientHeaderScreen } from '../../ui/GradientHeaderScreen.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { OfflineBanner } from '../wallet/index.ts';

const BENEFITS = [
  { name: 'charge', icon: Zap },
  { name: 'terminals', icon: Smartphone },
  { name: 'sales', icon: ReceiptText },
  { name: 'taxes', icon: Landmark },
] as const;

/** The Business tab of a user who has no business. */
export function BusinessIntroduction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isKycIncomplete = useIsKycIncomplete();
  const header = (
    <Column gap={20} style={{ paddingTop: 24 }}>
      {!useIsCompact() && <IconCircle icon={Store} tone="onGradient" size={64} />}
      <Column gap={8}>
        <Text variant="title" role="heading" color="white">
          {t('business.introductionTitle')}
        </Text>
        <Text color="onGradientMuted">{t('business.introductionDescription')}</Text>
      </Column>
      <OfflineBanner />
      {isKycIncomplete && (
        <Banner message={t('business.needsKyc')} onPress={() => navigation.navigate('IdentityStatus')} />
      )}
      <Button
        variant="onGradient"
        label={t('business.create')}
        onPress={() => navigation.navigate('CreateBusiness')}
        isDisabled={isKycIncomplete}
      />
    </Column>
  );
  return (
    <GradientHeaderScreen {...usePullToRefresh()} gradient="business" header={header}>
      <Column gap={4}>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} tone="primary" />}
            title={t(`business.benefits.${name}.title`)}
            subtitle={t(`business.benefits.${name}.description`)}
          />
        ))}
      </Column>
    </GradientHeaderScreen>
  );
}
