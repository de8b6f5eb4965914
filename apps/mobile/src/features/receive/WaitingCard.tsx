import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useIsOffline } from '../wallet/index.ts';

/** The status of a code that has no expiry and no payment yet. */
export function WaitingCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <Card>
      <Row gap={12} justify="center">
        {!isOffline && <ActivityIndicator aria-hidden color={colors.primary} />}
        <Text variant="label" align="center" style={{ flexShrink: 1 }}>
          {t(isOffline ? 'receive.offline' : 'receive.waiting')}
        </Text>
      </Row>
    </Card>
  );
}
