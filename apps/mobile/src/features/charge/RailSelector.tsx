import { CHARGE_RAILS, type ChargeRail, type Currency } from '@wallet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useRailPauses } from './use-rail-pauses.ts';

interface RailSelectorProps {
  rail: ChargeRail;
  settlementCurrency: Currency;
  onChange: (rail: ChargeRail) => void;
}

export const RailSelector = memo(function RailSelector({
  rail,
  settlementCurrency,
  onChange,
}: RailSelectorProps): ReactNode {
  const { t } = useTranslation();
  const pauses = useRailPauses(settlementCurrency);
  const options = CHARGE_RAILS.map((value) => {
    const name = t(`charge.rails.${value}`);
    return { value, label: pauses[value] ? t('pauses.pausedOption', { name }) : name };
  });
  return <SegmentedControl options={options} selectedValue={rail} onChange={onChange} />;
});
