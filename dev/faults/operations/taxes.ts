import type { Currency } from '@wallet/domain';
import { verifyAmount, verifyQuote } from '../audit/terms.ts';
import { callApi } from '../client.ts';
import { type AuditCheck, isAcknowledged } from '../record.ts';
import type { Operation } from '../simulation.ts';
import { pickAmount, pickBusiness, runCompetingRequests } from './choices.ts';
import { expectConversion, submitPayment } from './payments.ts';

/** Pays a new form, sometimes twice at the same time. The authority accepts, rejects or delays each payment. */
export async function payTax(operation: Operation, currency: Currency): Promise<AuditCheck> {
  const { context, random, scheduler } = operation;
  const business = pickBusiness(operation);
  const amountDueCents = pickAmount(operation, 'USD');
  const outcome = random.pickItem(['complete', 'complete', 'complete', 'delay', 'reject']);
  const { formNumber, period } = await context.fakes.tax.issueForm({
    taxId: business.owner.nationalId,
    amountDueCents,
    outcome,
  });
  if (outcome === 'delay') {
    scheduler.scheduleTask(random.pickInteger(20, 300), () =>
      context.fakes.tax.updateForm(formNumber, { outcome: random.pickItem(['complete', 'reject']) }),
    );
  }
  const quoteRequest = { walletId: business.id, direction: 'btcToUsd', outputAmount: amountDueCents } as const;
  const quote =
    currency === 'BTC'
      ? await callApi(operation, business.owner.token, (api) => api.createFixedOutputQuote(quoteRequest))
      : null;
  if (quote) {
    verifyAmount(operation, quote.outputAmount, amountDueCents);
    verifyQuote(operation, quote);
  }
  const request = { formNumber, period, amountDueCents, currency, quoteId: quote?.id };
  const payments = await runCompetingRequests(operation, () =>
    submitPayment(operation, business, async (api, { id, authorization }) => {
      const taxPayment = await api.createTaxPayment({ ...request, id, authorization });
      return taxPayment.transaction;
    }),
  );

  return (audit) => {
    // The conversion is final even if the authority rejects the payment.
    if (quote && payments.some(isAcknowledged)) {
      expectConversion(audit, business, quote);
    }
    const completedPayments = payments.filter((payment) =>
      audit.expectCompletion([payment], audit.state.taxStatusesById.get(payment.id) === 'completed'),
    );
    audit.changeBalance(business, 'USD', -amountDueCents * completedPayments.length);
    return completedPayments.length > 0;
  };
}
