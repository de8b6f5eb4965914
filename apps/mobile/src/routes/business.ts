import type {
  AssignedTerminal,
  BusinessSummary,
  Sale,
  SaleDetail,
  TaxLookupRequest,
  Terminal,
  WalletSelector,
} from '@wallet/api';
import type { Period } from './periods.ts';

export interface SalesFilters {
  /** Defaults to today. */
  period?: Period;
  terminal?: { id: string; name: string };
  cashier?: { id: string; name: string };
}

/** What the customer's receipt states. */
export interface SaleReceipt extends Pick<
  Sale,
  'id' | 'usdCents' | 'note' | 'terminalName' | 'cashierName' | 'paidAt' | 'refundableCents'
> {
  businessName: string;
  /** As in `Sale`, or undefined if the sale has not loaded. */
  paidSats?: number | null;
}

type BusinessWallet = Required<WalletSelector>;

export type BusinessRoutes = {
  CreateBusiness: undefined;
  BusinessSettings: { businessId: string };
  BusinessVerification: { businessId: string };
  TaxCardPhoto: { businessId: string };
  BusinessMenu: { business: BusinessSummary };
  OwnerCharge: { business: BusinessSummary };
  OwnerTransfer: { business: BusinessSummary };

  Terminals: undefined;
  TerminalActions: { terminal: Terminal };
  /** Without `terminal`, it adds one. */
  TerminalName: { terminal?: Terminal };
  AssignTerminal: { terminal: Terminal };

  Sales: SalesFilters;
  SalesPeriodFilter: SalesFilters;
  SalesSourceFilter: { name: 'terminal' | 'cashier'; filters: SalesFilters };
  SaleDetail: { sale: Sale };
  SaleReceipt: SaleReceipt;

  RefundAmount: { sale: SaleDetail };
  RefundInvoice: { sale: SaleDetail; usdCents: number };
  RefundReview: { sale: SaleDetail; usdCents: number; destination?: string };

  TaxLookup: BusinessWallet;
  TaxReview: BusinessWallet & TaxLookupRequest;
  TaxResult: { taxPaymentId: string };
  TaxReceipt: { taxPaymentId: string };
  TaxPayments: undefined;
};

export type CashierRoutes = {
  Cashier: undefined;
  CashierMenu: undefined;
  CashierSales: { terminal: AssignedTerminal };
  SwitchTerminal: undefined;
};
