import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { SalesReport } from '../sales/index.ts';

export function CashierSalesScreen({ navigation, route }: ScreenProps<'CashierSales'>): ReactNode {
  const { t } = useTranslation();
  const { id, businessName } = route.params.terminal;
  return (
    <SalesReport
      filter={{ terminalId: id }}
      emptyDescription={t('cashier.noSalesDescription')}
      onOpenSale={(sale) => navigation.navigate('SaleReceipt', { ...sale, businessName })}
    />
  );
}
