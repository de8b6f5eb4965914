import type { ReactNode } from 'react';
import type { ScreenProps } from '../../routes/index.ts';
import { SalesReport } from '../sales/index.ts';

export function CashierSalesScreen({ navigation, route }: ScreenProps<'CashierSales'>): ReactNode {
  const { id, businessName } = route.params.terminal;
  return (
    <SalesReport
      filter={{ terminalId: id }}
      onOpenSale={(sale) => navigation.navigate('SaleReceipt', { ...sale, businessName })}
    />
  );
}
