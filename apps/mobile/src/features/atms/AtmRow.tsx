import type { Atm } from '@wallet/api';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import type { Coordinates } from '../../device/map-services.ts';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useAtmDescription, useHasCashNow } from './use-atm-description.ts';

interface AtmRowProps {
  atm: Atm;
  position: Coordinates | undefined;
  onSelect: (atm: Atm) => void;
}

export function AtmRow({ atm, position, onSelect }: AtmRowProps): ReactNode {
  const { availability, availabilityColor, hours, distance } = useAtmDescription(atm, position);
  const hasCashNow = useHasCashNow(atm);
  const hasLargeText = useHasLargeText();
  const details = hasLargeText ? `\n${[distance, hours].filter(Boolean).join(' · ')}` : ` · ${hours}`;
  return (
    <Touchable
      label={[atm.name, availability, hours, distance].filter(Boolean).join(', ')}
      onPress={() => onSelect(atm)}
    >
      <Row gap={12} style={{ minHeight: SIZES.rowHeight, paddingVertical: 8 }}>
        <IconCircle icon={Banknote} tone={hasCashNow ? 'primary' : 'neutral'} />
        <Column fillsWidth>
          <Row gap={12} align="baseline">
            <Text weight="semibold" style={{ flex: 1 }}>
              {atm.name}
            </Text>
            {distance !== undefined && !hasLargeText && (
              <Text variant="label" isTabular>
                {distance}
              </Text>
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            <Text variant="caption" color={availabilityColor}>
              {availability}
            </Text>
            {details}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
