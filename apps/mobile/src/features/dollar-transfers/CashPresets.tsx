import { CASH_DENOMINATION_CENTS } from '@wallet/domain';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';

const PRESET_CENTS = [1, 2, 3, 5].map((billCount) => billCount * CASH_DENOMINATION_CENTS);

interface CashPresetsProps {
  selectedCents: number;
  onSelect: (usdCents: number) => void;
}

export function CashPresets({ selectedCents, onSelect }: CashPresetsProps): ReactNode {
  return (
    <Row wraps justify="center" style={{ columnGap: 8 }}>
      {PRESET_CENTS.map((usdCents) => (
        <Chip
          key={usdCents}
          label={`$${usdCents / 100}`}
          tone={usdCents === selectedCents ? 'solid' : 'neutral'}
          onPress={() => onSelect(usdCents)}
        />
      ))}
    </Row>
  );
}
