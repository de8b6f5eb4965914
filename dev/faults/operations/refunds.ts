import type { RefundRequest } from '@wallet/api';
import { sumValues } from '../audit/rail-totals.ts';
import { verifyQuote } from '../audit/terms.ts';
import { callApi } from '../client.ts';
import { type AuditCheck, isAcknowledged, type Payment } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import { createOutsideInvoice } from './lightning-sends.ts';
import { expectConversion, submitPayment } from './payments.ts';

const RECENT_SALE_COUNT = 5;

function submitRefund(
  operation: Operation,
  sale: { id: string; business: Wallet },
  request: Omit<RefundRequest, 'id' | 'authorization' | 'saleId'>,
): Promise<Payment> {
  return submitPayment(operation, sale.business, async (api, { id, authorization }) => {
    const refund = await api.createRefund({ ...request, id, authorization, saleId: sale.id });
    return refund.transaction;
  });
}

/** Sends two refunds of one sale at the same time. Together they often exceed it. */
export async function refundInApp(operation: Operation): Promise<AuditCheck | undefined> {
  const sale = operation.record.unrefundedInAppSales.pop();
  if (!sale) {
    return undefined;
  }
  const { payer, proceeds } = sale;
  const request = { usdCents: operation.random.pickInteger(10, sale.usdCents) };
  const payments = await Promise.all([submitRefund(operation, sale, request), submitRefund(operation, sale, request)]);

  return (audit) => {
    payments.forEach((payment) => audit.expectCompletion([payment], isAcknowledged(payment)));
    // The sats of a partial refund depend on the refunds before it, so they come from the acknowledgment.
    const amounts = payments.flatMap(({ transaction }) =>
      transaction ? [proceeds.currency === 'USD' ? request.usdCents : transaction.amount] : [],
    );
    const refundedAmount = sumValues(amounts);
    if (refundedAmount > proceeds.amount) {
      audit.addViolation(`saleId=${sale.id} has refundedAmount=${refundedAmount} above paidAmount=${proceeds.amount}`);
    }
    audit.changeBalance(sale.business, proceeds.currency, -refundedAmount);
    audit.expectReceipts(
      payer,
      amounts.map((amount) => ({ currency: proceeds.currency, amount })),
      sale.note,
    );
    return refundedAmount > 0;
  };
}

/** Refunds an outside payer. If the business lacks the sats, the refund first buys them. */
export async function refundByLightning(operation: Operation): Promise<AuditCheck | undefined> {
  const recentSales = operation.record.outsideSales.slice(-RECENT_SALE_COUNT);
  if (recentSales.length === 0) {
    return undefined;
  }
  const sale = operation.random.pickItem(recentSales);
  const { business } = sale;
  const { destination, feeSats, getNodeCostSats } = await createOutsideInvoice(operation);
  const request = { destination, usdCents: operation.random.pickInteger(10, Math.floor(sale.usdCents / 2)) };
  const { feeAmount, quote } = await callApi(operation, business.owner.token, (api) =>
    api.previewRefund({ ...request, saleId: sale.id }),
  );
  if (quote) {
    verifyQuote(operation, quote);
  }
  const payment = await submitRefund(operation, sale, { ...request, maxFeeAmount: feeAmount, quoteId: quote?.id });

  return (audit) => {
    if (quote && isAcknowledged(payment)) {
      expectConversion(audit, business, quote);
    }
    if (!audit.expectCompletion([payment], getNodeCostSats() > 0)) {
      return false;
    }
    audit.changeBalance(business, 'BTC', -((payment.transaction?.amount ?? 0) + feeSats));
    const refundedCents = (audit.state.refundedCentsBySaleId.get(sale.id) ?? 0) + request.usdCents;
    audit.state.refundedCentsBySaleId.set(sale.id, refundedCents);
    if (refundedCents > sale.usdCents) {
      audit.addViolation(`saleId=${sale.id} has refundedCents=${refundedCents} above usdCents=${sale.usdCents}`);
    }
    return true;
  };
}
