import type { Atm } from '@wallet/api';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import type { Coordinates } from '../../device/map-services.ts';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useAtmDescription } from './use-atm-description.ts';

interface AtmRowProps {
  atm: Atm;
  position: Coordinates | undefined;
  onSelect: (atm: Atm) => void;
}

export function AtmRow({ atm, position, onSelect }: AtmRowProps): ReactNode {
  const { availability, availabilityColor, hours, distance } = useAtmDescription(atm, position);
  return (
    <Touchable
      label={[atm.name, availability, hours, distance].filter(Boolean).join(', ')}
      onPress={() => onSelect(atm)}
    >
      <Row gap={12} style={{ minHeight: SIZES.rowHeight, paddingVertical: 8 }}>
        <IconCircle icon={Banknote} tone={atm.cashAvailable ? 'primary' : 'neutral'} />
        <Column fillsWidth>
          <Row wraps justify="space-between" style={{ columnGap: 12 }}>
            <Text weight="semibold" style={{ flexGrow: 1, flexBasis: '68%' }}>
              {atm.name}
            </Text>
            {distance !== undefined && (
              <Text variant="label" isTabular>
                {distance}
              </Text>
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            <Text variant="caption" color={availabilityColor}>
              {availability}
            </Text>
            {` · ${hours}`}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
