import type { Currency } from '@wallet/domain';
import { verifyAmount, verifyQuote } from '../audit/terms.ts';
import { callApi } from '../client.ts';
import { type AuditCheck, isAcknowledged } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import {
  pickAmount,
  pickBusiness,
  pickCurrency,
  pickOtherWallet,
  pickWallet,
  runCompetingRequests,
} from './choices.ts';
import { buildReceipt, expectConversion, submitPayment } from './payments.ts';

async function submitInAppTransfer(
  operation: Operation,
  payer: Wallet,
  recipient: Wallet,
  currency: Currency,
): Promise<AuditCheck> {
  const { random, note } = operation;
  const phones = recipient.id === recipient.owner.walletId ? [recipient.owner.phone] : [];
  const destination = random.pickItem([recipient.username, recipient.lightningAddress, ...phones]);
  const amount = pickAmount(operation, currency);
  const payment = await submitPayment(operation, payer, (api, fields) =>
    api.createTransfer({ ...fields, destination, currency, amount, note }),
  );

  return (audit) => {
    const isExecuted = isAcknowledged(payment);
    if (audit.expectCompletion([payment], isExecuted)) {
      audit.changeBalance(payer, currency, -amount);
    }
    audit.expectReceipts(recipient, isExecuted ? [buildReceipt(recipient, currency, amount)] : []);
    return isExecuted;
  };
}

export function transferInApp(operation: Operation, currency: Currency): Promise<AuditCheck> {
  // Frequent automatic conversions would leave the wallets with no sats.
  const allowsConversion = currency === 'USD' || operation.random.pickBoolean(25);
  const recipient = pickWallet(operation, (wallet) => allowsConversion || wallet.receiveAs === 'BTC');
  return submitInAppTransfer(operation, pickOtherWallet(operation, recipient), recipient, currency);
}

/** Moves money between a business and its owner's personal wallet, in either direction. */
export function transferWithOwner(operation: Operation): Promise<AuditCheck> {
  const business = pickBusiness(operation);
  const personalWallet = pickWallet(operation, (wallet) => wallet.id === business.owner.walletId);
  return operation.random.pickBoolean(50)
    ? submitInAppTransfer(operation, business, personalWallet, pickCurrency(operation))
    : submitInAppTransfer(operation, personalWallet, business, pickCurrency(operation));
}

export async function convertBalance(operation: Operation, inputCurrency: Currency): Promise<AuditCheck> {
  const wallet = pickWallet(operation);
  const direction = inputCurrency === 'USD' ? 'usdToBtc' : 'btcToUsd';
  const inputAmount = pickAmount(operation, inputCurrency);
  const quote = await callApi(operation, wallet.owner.token, (api) =>
    api.createQuote({ walletId: wallet.id, direction, inputAmount }),
  );
  verifyAmount(operation, quote.inputAmount, inputAmount);
  verifyQuote(operation, quote);
  const payments = await runCompetingRequests(operation, () =>
    submitPayment(operation, wallet, (api, fields) => api.createConversion({ ...fields, quoteId: quote.id })),
  );

  return (audit) => {
    const isExecuted = payments.some(isAcknowledged);
    if (audit.expectCompletion(payments, isExecuted)) {
      expectConversion(audit, wallet, quote);
    }
    return isExecuted;
  };
}
