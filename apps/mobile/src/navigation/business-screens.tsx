import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import {
  BusinessMenuScreen,
  BusinessSettingsScreen,
  BusinessVerificationScreen,
  CreateBusinessScreen,
  OwnerChargeScreen,
  OwnerTransferScreen,
  TaxCardPhotoScreen,
} from '../features/business/index.ts';
import { WalletHistoryScreen } from '../features/history/index.ts';
import { RefundAmountScreen, RefundInvoiceScreen, RefundReviewScreen } from '../features/refunds/index.ts';
import {
  SaleDetailScreen,
  SaleReceiptScreen,
  SalesPeriodFilterScreen,
  SalesScreen,
  SalesSourceFilterScreen,
} from '../features/sales/index.ts';
import {
  TaxLookupScreen,
  TaxPaymentsScreen,
  TaxReceiptScreen,
  TaxResultScreen,
  TaxReviewScreen,
} from '../features/taxes/index.ts';
import {
  AssignTerminalScreen,
  TerminalActionsScreen,
  TerminalNameScreen,
  TerminalsScreen,
} from '../features/terminals/index.ts';
import { NO_HEADER_OPTIONS, SHEET_OPTIONS, Stack, type StackOptions } from './stack.ts';

/** The owner's screens. */
export function renderBusinessScreens(t: TFunction, { buildFlowOptions }: StackOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} options={buildFlowOptions('')} />
      <Stack.Screen
        name="BusinessSettings"
        component={BusinessSettingsScreen}
        options={{ title: t('business.settings') }}
      />
      <Stack.Screen
        name="BusinessVerification"
        component={BusinessVerificationScreen}
        options={{ title: t('verification.title') }}
      />
      <Stack.Screen name="TaxCardPhoto" component={TaxCardPhotoScreen} options={{ title: t('verification.title') }} />
      <Stack.Screen name="BusinessMenu" component={BusinessMenuScreen} options={SHEET_OPTIONS} />
      <Stack.Screen
        name="OwnerCharge"
        component={OwnerChargeScreen}
        options={{ ...NO_HEADER_OPTIONS, animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="OwnerTransfer"
        component={OwnerTransferScreen}
        options={buildFlowOptions(t('business.transferTitle'))}
      />
      <Stack.Screen name="WalletHistory" component={WalletHistoryScreen} options={{ title: t('business.history') }} />

      <Stack.Screen name="Terminals" component={TerminalsScreen} options={{ title: t('terminals.title') }} />
      <Stack.Screen name="TerminalActions" component={TerminalActionsScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="TerminalName" component={TerminalNameScreen} />
      <Stack.Screen name="AssignTerminal" component={AssignTerminalScreen} />

      <Stack.Screen name="Sales" component={SalesScreen} options={{ title: t('sales.title') }} />
      <Stack.Screen
        name="SalesPeriodFilter"
        component={SalesPeriodFilterScreen}
        options={buildFlowOptions(t('sales.filterNames.period'))}
      />
      <Stack.Screen name="SalesSourceFilter" component={SalesSourceFilterScreen} options={buildFlowOptions('')} />
      <Stack.Screen
        name="SaleDetail"
        component={SaleDetailScreen}
        options={{ title: t('transactions.types.charge') }}
      />
      <Stack.Screen name="SaleReceipt" component={SaleReceiptScreen} options={{ title: t('sales.receipt') }} />

      <Stack.Screen name="RefundAmount" component={RefundAmountScreen} options={buildFlowOptions(t('refunds.title'))} />
      <Stack.Screen name="RefundInvoice" component={RefundInvoiceScreen} options={{ title: t('refunds.title') }} />
      <Stack.Screen name="RefundReview" component={RefundReviewScreen} options={{ title: t('common.review') }} />

      <Stack.Screen name="TaxLookup" component={TaxLookupScreen} options={buildFlowOptions(t('taxes.title'))} />
      <Stack.Screen name="TaxReview" component={TaxReviewScreen} options={{ title: t('taxes.title') }} />
      <Stack.Screen name="TaxResult" component={TaxResultScreen} options={NO_HEADER_OPTIONS} />
      <Stack.Screen name="TaxReceipt" component={TaxReceiptScreen} options={{ title: t('sales.receipt') }} />
      <Stack.Screen name="TaxPayments" component={TaxPaymentsScreen} options={{ title: t('taxes.pastPayments') }} />
    </>
  );
}
