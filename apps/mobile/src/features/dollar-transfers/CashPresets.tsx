import { CASH_DENOMINATION_CENTS } from '@wallet/domain';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';

const PRESET_CENTS = [1, 2, 3, 5].map((billCount) => billCount * CASH_DENOMINATION_CENTS);

interface CashPresetsProps {
  selectedCents: number;
  onSelect: (usdCents: number) => void;
}

export function CashPresets({ selectedCents, onSelect }: CashPresetsProps): ReactNode {
  return (
    <Row gap={8}>
      {PRESET_CENTS.map((usdCents) => (
        <Column key={usdCents} fillsWidth>
          <Chip
            label={`$${usdCents / 100}`}
            tone={usdCents === selectedCents ? 'solid' : 'neutral'}
            onPress={() => onSelect(usdCents)}
          />
        </Column>
      ))}
    </Row>
  );
}
