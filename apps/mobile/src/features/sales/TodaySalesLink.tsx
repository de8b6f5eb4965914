import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuLink } from '../../ui/Menu.tsx';
import { formatNetSales } from './describe-sale.ts';
import { useTodaySummary } from './queries.ts';

/** The menu row with one terminal's net sales of today. */
export function TodaySalesLink({ terminalId, onPress }: { terminalId: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: summary } = useTodaySummary(terminalId);
  return (
    <MenuLink
      icon={ReceiptText}
      label={t('sales.today')}
      value={summary && formatNetSales(summary)}
      onPress={onPress}
    />
  );
}
