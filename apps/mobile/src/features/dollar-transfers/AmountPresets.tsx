import { CASH_DENOMINATION_CENTS } from '@wallet/domain';
import { memo, type ReactNode } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';

const PRESET_CENTS = [1, 2, 3, 5].map((billCount) => billCount * CASH_DENOMINATION_CENTS);

interface PresetProps {
  usdCents: number;
  isSelected: boolean;
  onSelect: (usdCents: number) => void;
}

const Preset = memo(function Preset({ usdCents, isSelected, onSelect }: PresetProps): ReactNode {
  return (
    <Column fillsWidth>
      <Chip
        label={`$${usdCents / 100}`}
        textVariant="segment"
        tone={isSelected ? 'solid' : 'neutral'}
        onPress={() => onSelect(usdCents)}
      />
    </Column>
  );
});

interface AmountPresetsProps {
  selectedCents: number;
  onSelect: (usdCents: number) => void;
}

export function AmountPresets({ selectedCents, onSelect }: AmountPresetsProps): ReactNode {
  return (
    <Row gap={8}>
      {PRESET_CENTS.map((usdCents) => (
        <Preset key={usdCents} usdCents={usdCents} isSelected={usdCents === selectedCents} onSelect={onSelect} />
      ))}
    </Row>
  );
}
