import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CashierMenuScreen,
  CashierSalesScreen,
  CashierScreen,
  SwitchTerminalScreen,
} from '../features/cashier/index.ts';
import { SaleReceiptScreen } from '../features/sales/index.ts';
import { NO_HEADER_OPTIONS, SHEET_OPTIONS, Stack, useStackOptions } from './stack.ts';

/** A cashier session has no route to a wallet. */
export function CashierNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={useStackOptions().defaultOptions}>
      <Stack.Screen name="Cashier" component={CashierScreen} options={NO_HEADER_OPTIONS} />
      <Stack.Screen name="CashierMenu" component={CashierMenuScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="CashierSales" component={CashierSalesScreen} options={{ title: t('sales.today') }} />
      <Stack.Screen name="SwitchTerminal" component={SwitchTerminalScreen} />
      <Stack.Screen name="SaleReceipt" component={SaleReceiptScreen} options={{ title: t('sales.receipt') }} />
    </Stack.Navigator>
  );
}
