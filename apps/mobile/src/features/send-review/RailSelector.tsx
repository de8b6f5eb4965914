import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';

const UNIFIED_CODE_RAILS = ['lightning', 'onchain'] as const;

export type UnifiedCodeRail = (typeof UNIFIED_CODE_RAILS)[number];

export interface RailChoice {
  rail: UnifiedCodeRail;
  onChange: (rail: UnifiedCodeRail) => void;
}

/** Chooses between the invoice and the address of a unified code. */
export function RailSelector({ rail, onChange }: RailChoice): ReactNode {
  const { t } = useTranslation();
  const options = UNIFIED_CODE_RAILS.map((value) => ({ value, label: t(`wallet.rails.${value}`) }));
  return <SegmentedControl options={options} selectedValue={rail} onChange={onChange} />;
}
