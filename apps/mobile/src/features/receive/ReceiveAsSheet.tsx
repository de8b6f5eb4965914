import type { Currency } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { BalanceOption } from '../payments/index.ts';

const OPTIONS: Currency[] = ['BTC', 'USD'];

interface ReceiveAsSheetProps {
  selectedCurrency: Currency | undefined;
  onSelect: (currency: Currency) => void;
  /** Shown below the options. */
  children: ReactNode;
}

export function ReceiveAsSheet({ selectedCurrency, onSelect, children }: ReceiveAsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('receive.receiveAs.title')}>
      <Column role="radiogroup" gap={12}>
        {OPTIONS.map((currency) => (
          <BalanceOption
            key={currency}
            currency={currency}
            description={t(`receive.receiveAs.descriptions.${currency}`)}
            isSelected={currency === selectedCurrency}
            onPress={() => onSelect(currency)}
          />
        ))}
      </Column>
      {children}
    </Sheet>
  );
}
