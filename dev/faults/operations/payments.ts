import { randomUUID } from 'node:crypto';
import type {
  ApiClient,
  PaymentRequest,
  Quote,
  Transaction,
  TransferPreview,
  TransferPreviewRequest,
} from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { OperationAudit, Receipt } from '../audit/operation-audit.ts';
import { verifyAmount, verifyExchange } from '../audit/terms.ts';
import { callApi, sendRequestWithFaults, sendRequestWithRetries } from '../client.ts';
import { incrementCount, type Payment } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';

/** What the payer saw on Review. */
export interface TransferTerms {
  payer: Wallet;
  request: TransferPreviewRequest;
  preview: TransferPreview;
}

export type Transfer = Payment & TransferTerms;

function acknowledgePayment(payment: Payment, { status, amount }: Transaction): void {
  payment.outcome = 'acknowledged';
  payment.transaction = { status, amount };
}

async function resolvePayment(operation: Operation, token: string, payment: Payment): Promise<void> {
  const result = await sendRequestWithRetries(operation, { token, send: (api) => api.resolveTransaction(payment.id) });
  if (result.type !== 'accepted') {
    return;
  }
  const { transaction } = result.body;
  incrementCount(operation.record.faultCounts, transaction ? 'resolvedAsExecuted' : 'resolvedAsVoid');
  if (transaction) {
    acknowledgePayment(payment, transaction);
  } else {
    payment.outcome = 'voided';
  }
}

/** Sends a request that moves money and records it. Like the phone, it resolves an unknown outcome in the background. */
export async function submitPayment(
  operation: Operation,
  { id: walletId, owner: { token, pin } }: Wallet,
  send: (api: ApiClient, fields: PaymentRequest) => Promise<Transaction>,
): Promise<Payment> {
  const payment: Payment = { id: randomUUID(), outcome: 'unknown' };
  operation.payments.push(payment);
  const fields = { id: payment.id, walletId, authorization: { pin } };

  const result = await sendRequestWithFaults(operation, { token, send: (api) => send(api, fields) });
  if (result.type === 'accepted') {
    acknowledgePayment(payment, result.body);
  } else if (result.type === 'rejected') {
    payment.outcome = 'rejected';
  } else {
    operation.scheduler.scheduleTask(0, () => resolvePayment(operation, token, payment));
  }
  return payment;
}

export async function previewTransfer(
  operation: Operation,
  payer: Wallet,
  request: TransferPreviewRequest,
): Promise<TransferTerms> {
  const preview = await callApi(operation, payer.owner.token, (api) =>
    api.previewTransfer({ ...request, walletId: payer.id }),
  );
  const { amount, counterAmount, rateUsdPerBtc } = preview;
  verifyAmount(operation, amount, request.amount);
  if (counterAmount && rateUsdPerBtc) {
    verifyExchange(operation, {
      inputCurrency: request.currency,
      inputAmount: amount,
      outputAmount: counterAmount,
      usdPerBtc: rateUsdPerBtc,
    });
  }
  return { payer, request, preview };
}

export async function submitTransfer(operation: Operation, terms: TransferTerms): Promise<Transfer> {
  const { rail, amount, feeAmount, quoteId } = terms.preview;
  const fee = rail === 'onchain' ? { feeAmount } : { maxFeeAmount: feeAmount };
  const payment = await submitPayment(operation, terms.payer, (api, fields) =>
    api.createTransfer({ ...terms.request, ...fields, ...fee, amount, quoteId, note: operation.note }),
  );
  // The resolution of `payment` can still change it, so it is extended instead of copied.
  return Object.assign(payment, terms);
}

export function buildReceipt(recipient: Wallet, currency: Currency, amount: number): Receipt {
  return { currency, amount, isConvertible: currency === 'BTC' && recipient.receiveAs === 'USD' };
}

/** Returns what `recipient` gets when another wallet pays its invoice or address. */
export function buildInAppReceipt(recipient: Wallet, { request, preview }: TransferTerms): Receipt {
  return request.currency === 'USD' && recipient.receiveAs === 'USD'
    ? buildReceipt(recipient, 'USD', preview.amount)
    : buildReceipt(recipient, 'BTC', preview.counterAmount ?? preview.amount);
}

/** Debits exactly the amount and the fee of the preview. */
export function expectDebit(audit: OperationAudit, { payer, request, preview }: TransferTerms): void {
  audit.changeBalance(payer, request.currency, -(preview.amount + preview.feeAmount));
}

export function expectConversion(audit: OperationAudit, wallet: Wallet, quote: Quote): void {
  const isPurchase = quote.direction === 'usdToBtc';
  audit.changeBalance(wallet, isPurchase ? 'USD' : 'BTC', -quote.inputAmount);
  audit.changeBalance(wallet, isPurchase ? 'BTC' : 'USD', quote.outputAmount);
}
