import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useIsOffline } from '../wallet/index.ts';

/** The status of a code that has no expiry and no payment yet. */
export function WaitingStatus(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <Row gap={8} justify="center" style={{ paddingBottom: 8 }}>
      {isOffline ? (
        <Icon icon={WifiOff} size={18} color="textMuted" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
      <Text variant="label" style={{ flexShrink: 1 }}>
        {t(isOffline ? 'receive.offline' : 'receive.waiting')}
      </Text>
    </Row>
  );
}
