import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../routes/index.ts';
import { useIsKycIncomplete } from '../../session/use-user.ts';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useRate } from '../rates/index.ts';
import { useAccountRestriction, useIsOffline } from '../wallet/index.ts';

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  isUnavailable?: boolean;
  onPress: () => void;
}

function Shortcut({ icon, label, isUnavailable = false, onPress }: ShortcutProps): ReactNode {
  const isDisabled = useIsKycIncomplete() || isUnavailable;
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shortcut, isDisabled && styles.disabled]}
    >
      <IconCircle icon={icon} tone="primary" size={SIZES.touchTarget} />
      {/* A low maximum scale keeps the four labels at one size. */}
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={1.3}
        shrinksToFit
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isRestricted = useAccountRestriction() !== null;
  // Offline, every screen still opens and disables its own money action.
  const isConvertPaused = useRate().isUnavailable && !isOffline;
  return (
    <Row gap={4}>
      <Shortcut
        icon={ArrowLeftRight}
        label={t('convert.title')}
        isUnavailable={isConvertPaused || isRestricted}
        onPress={() => navigation.navigate('ConvertAmount', {})}
      />
      <Shortcut
        icon={Plus}
        label={t('dollarTransfers.deposit.title')}
        onPress={() => navigation.navigate('DollarMethod', { type: 'deposit' })}
      />
      <Shortcut
        icon={Landmark}
        label={t('dollarTransfers.withdraw.title')}
        isUnavailable={isRestricted}
        onPress={() => navigation.navigate('DollarMethod', { type: 'withdraw' })}
      />
      <Shortcut icon={MapPin} label={t('atms.title')} onPress={() => navigation.navigate('Atms', {})} />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  disabled: { opacity: 0.45 },
  label: { alignSelf: 'stretch', lineHeight: 16 },
});
