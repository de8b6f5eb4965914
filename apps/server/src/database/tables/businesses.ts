import type { TaxPayment } from '@wallet/api';
import type { Currency, TerminalStatus } from '@wallet/domain';
import type { Generated } from 'kysely';

/** Who made a charge. `terminalId` is null if the owner did. */
interface SellerColumns {
  businessId: string;
  terminalId: string | null;
  cashierId: string;
}

export interface BusinessTables {
  businesses: {
    id: string;
    ownerUserId: string;
    walletId: string;
    legalName: string;
    tradeName: string | null;
    taxIdHash: Buffer;
    encryptedTaxId: Buffer;
    settlementCurrency: Currency;
    createdAt: Date;
    verifiedAt: Date | null;
  };
  terminals: {
    id: string;
    businessId: string;
    name: string;
    employeePhone: string | null;
    employeeName: string | null;
    isAccepted: boolean;
    status: TerminalStatus;
  };
  charges: SellerColumns & {
    id: string;
    cashierName: string | null;
    usdCents: number;
    centsPerBtc: number | null;
    settlementCurrency: Currency;
  };
  sales: SellerColumns & {
    id: string;
    transactionId: string;
    payerWalletId: string | null;
    paidSats: number | null;
    paidAt: Date;
  };
  hourlySales: SellerColumns & { hourStart: Date; cashierName: string | null; saleCount: number; grossCents: number };
  refunds: { id: string; saleId: string; businessId: string; usdCents: number; createdAt: Date };
  taxPayments: {
    id: string;
    sequenceNumber: Generated<number>;
    businessId: string;
    taxpayerName: string;
    taxIdHash: Buffer;
    encryptedTaxId: Buffer;
    formNumber: string;
    period: string;
    amountDueCents: number;
    convertedSats: number | null;
    status: TaxPayment['status'];
  };
}
