import type { Atm } from '@wallet/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/device-services.ts';
import { Card } from '../../ui/Card.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { usePosition } from './queries.ts';
import { useAtmDescription } from './use-atm-description.ts';

/** The ATM of a cash code, with directions to it. */
export function AtmCard({ atm }: { atm: Atm }): ReactNode {
  const { t } = useTranslation();
  const { maps } = useDevice();
  const isCompact = useIsCompact();
  const { distance, hours } = useAtmDescription(atm, usePosition().data);
  return (
    <Card variant="outlined" hasRows>
      <Row wraps justify="flex-end" style={styles.content}>
        <Row gap={12} style={styles.site}>
          {!isCompact && <IconCircle icon={MapPin} tone="primary" />}
          <Column style={styles.texts}>
            <Text weight="semibold">{atm.name}</Text>
            <Text variant="caption" color="textMuted">
              {[distance, hours].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        <TextButton label={t('atms.directions')} onPress={() => void maps.openDirections(atm)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: 8 },
  site: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  texts: { flexShrink: 1 },
});
