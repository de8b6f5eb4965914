import type { AuditCheck } from '../record.ts';
import type { Operation } from '../simulation.ts';
import { reverseBankWithdrawal, transferWithBank } from './banks.ts';
import { abandonCashCode, cancelCashCode, depositCash, withdrawCash, withdrawCashPartially } from './cash-codes.ts';
import { payChargeFromOutside, payChargeInApp } from './charges.ts';
import { convertBalance, transferInApp, transferWithOwner } from './in-app.ts';
import { payOwnInvoice, receiveAtLightningAddress, receiveLightning } from './lightning-receipts.ts';
import { sendLightning } from './lightning-sends.ts';
import { depositOnchain, payOwnAddress, withdrawOnchain } from './onchain.ts';
import { refundByLightning, refundInApp } from './refunds.ts';
import { payTax } from './taxes.ts';

export interface OperationKind {
  name: string;
  /** The relative frequency. Slightly more money tries to leave than enters, which keeps the balances low. */
  weight: number;
  /** Returns no check if there was nothing to do. */
  run: (operation: Operation) => Promise<AuditCheck | undefined>;
}

export const OPERATION_KINDS: OperationKind[] = [
  { name: 'dollarTransfer', weight: 130, run: (operation) => transferInApp(operation, 'USD') },
  { name: 'bitcoinTransfer', weight: 50, run: (operation) => transferInApp(operation, 'BTC') },
  { name: 'businessTransfer', weight: 20, run: transferWithOwner },
  { name: 'conversionToBitcoin', weight: 8, run: (operation) => convertBalance(operation, 'USD') },
  { name: 'conversionToDollars', weight: 3, run: (operation) => convertBalance(operation, 'BTC') },
  { name: 'lightningSend', weight: 2, run: (operation) => sendLightning(operation, 'BTC') },
  { name: 'lightningSendFromDollars', weight: 2, run: (operation) => sendLightning(operation, 'USD') },
  { name: 'lightningReceipt', weight: 2, run: (operation) => receiveLightning(operation, 'BTC') },
  { name: 'lightningReceiptAsDollars', weight: 1, run: (operation) => receiveLightning(operation, 'USD') },
  { name: 'lightningAddressReceipt', weight: 1, run: receiveAtLightningAddress },
  { name: 'ownInvoicePayment', weight: 1, run: payOwnInvoice },
  { name: 'onchainDeposit', weight: 1, run: depositOnchain },
  { name: 'onchainWithdrawal', weight: 1, run: (operation) => withdrawOnchain(operation, 'BTC') },
  { name: 'onchainWithdrawalFromDollars', weight: 1, run: (operation) => withdrawOnchain(operation, 'USD') },
  { name: 'ownAddressPayment', weight: 1, run: payOwnAddress },
  { name: 'bankDeposit', weight: 4, run: (operation) => transferWithBank(operation, 'deposit') },
  { name: 'bankWithdrawal', weight: 4, run: (operation) => transferWithBank(operation, 'withdraw') },
  { name: 'bankReversal', weight: 1, run: reverseBankWithdrawal },
  { name: 'cashDeposit', weight: 1, run: depositCash },
  { name: 'cashWithdrawal', weight: 2, run: withdrawCash },
  { name: 'cashPartialDispense', weight: 1, run: withdrawCashPartially },
  { name: 'cashCodeCancellation', weight: 1, run: cancelCashCode },
  { name: 'cashCodeExpiry', weight: 1, run: abandonCashCode },
  { name: 'dollarCharge', weight: 2, run: (operation) => payChargeInApp(operation, 'internal') },
  { name: 'lightningChargeInApp', weight: 1, run: (operation) => payChargeInApp(operation, 'lightning') },
  { name: 'lightningChargeFromOutside', weight: 1, run: payChargeFromOutside },
  { name: 'refundInApp', weight: 2, run: refundInApp },
  { name: 'refundByLightning', weight: 1, run: refundByLightning },
  { name: 'taxPayment', weight: 1, run: (operation) => payTax(operation, 'USD') },
  { name: 'taxPaymentFromBitcoin', weight: 1, run: (operation) => payTax(operation, 'BTC') },
];
