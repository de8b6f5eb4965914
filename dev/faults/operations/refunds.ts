import type { RefundRequest } from '@wallet/api';
import { sumValues } from '../audit/rail-totals.ts';
import { callApi } from '../client.ts';
import { type Check, isAcknowledged, type Payment, type Sale } from '../record.ts';
import type { Operation } from '../simulation.ts';
import { createOutsideInvoice } from './lightning-sends.ts';
import { expectConversion, submitPayment } from './payments.ts';

/** Removes the oldest sale with or without an in-app payer from the record, so that one operation makes its refunds. */
function takeSale({ record }: Operation, hasInAppPayer: boolean): Sale | undefined {
  const index = record.unrefundedSales.findIndex((sale) => Boolean(sale.payer) === hasInAppPayer);
  return index === -1 ? undefined : record.unrefundedSales.splice(index, 1)[0];
}

function submitRefund(
  operation: Operation,
  sale: Sale,
  request: Omit<RefundRequest, 'id' | 'authorization' | 'saleId'>,
): Promise<Payment> {
  return submitPayment(operation, sale.business, async (api, { id, authorization }) => {
    const refund = await api.createRefund({ ...request, id, authorization, saleId: sale.id });
    return refund.transaction;
  });
}

/** Sends two refunds of one sale at the same time. Together they often exceed it. */
export async function refundInApp(operation: Operation): Promise<Check | undefined> {
  const sale = takeSale(operation, true);
  if (!sale?.payer) {
    return undefined;
  }
  const { payer } = sale;
  const request = { usdCents: operation.random.pickInteger(10, sale.usdCents) };
  const payments = await Promise.all([submitRefund(operation, sale, request), submitRefund(operation, sale, request)]);

  return (audit) => {
    payments.forEach((payment) => audit.expectCompletion([payment], isAcknowledged(payment)));
    // The sats of a partial refund depend on the refunds before it, so they come from the acknowledgment.
    const amounts = payments.flatMap(({ transaction }) =>
      transaction ? [payer.currency === 'USD' ? request.usdCents : transaction.amount] : [],
    );
    const refundedAmount = sumValues(amounts);
    if (refundedAmount > payer.amount) {
      audit.addViolation(`saleId=${sale.id} has refundedAmount=${refundedAmount} above paidAmount=${payer.amount}`);
    }
    audit.changeBalance(sale.business, payer.currency, -refundedAmount);
    audit.expectReceipts(
      payer.wallet,
      amounts.map((amount) => ({ currency: payer.currency, amount })),
      sale.note,
    );
    return refundedAmount > 0;
  };
}

/** Refunds an outside payer. If the business lacks the sats, the refund first buys them. */
export async function refundByLightning(operation: Operation): Promise<Check | undefined> {
  const sale = takeSale(operation, false);
  if (!sale) {
    return undefined;
  }
  const { business } = sale;
  const { destination, getNodeCostSats } = await createOutsideInvoice(operation);
  const request = { destination, usdCents: operation.random.pickInteger(10, sale.usdCents) };
  const { feeAmount, quote } = await callApi(operation, business.owner.token, (api) =>
    api.previewRefund({ ...request, saleId: sale.id }),
  );
  const payment = await submitRefund(operation, sale, { ...request, maxFeeAmount: feeAmount, quoteId: quote?.id });

  return (audit) => {
    if (quote && isAcknowledged(payment)) {
      expectConversion(audit, business, quote);
    }
    audit.changeBalance(business, 'BTC', -getNodeCostSats());
    return audit.expectCompletion([payment], getNodeCostSats() > 0) !== undefined;
  };
}
