import type { Quote } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { Operation } from '../simulation.ts';
import { getCentsRoundingDown, getCentsRoundingUp, getSatsRoundingDown, getSatsRoundingUp } from './conversion.ts';

// The record uses the amounts of quotes, previews and charges, so they are verified when the server states them.

interface Exchange {
  inputCurrency: Currency;
  inputAmount: number;
  outputAmount: number;
  usdPerBtc: number;
}

/** `requestedAmount` is absent if the destination fixes the amount. */
export function verifyAmount({ record, note }: Operation, amount: number, requestedAmount: number | undefined): void {
  if (requestedAmount !== undefined && amount !== requestedAmount) {
    record.violations.push(`${note}: the server stated amount=${amount}, expected ${requestedAmount}`);
  }
}

/** Requires a published price, and an output that is rounded down or an input that is rounded up. */
export function verifyExchange({ record, note }: Operation, exchange: Exchange): void {
  const { inputCurrency, inputAmount, outputAmount } = exchange;
  const centsPerBtc = Math.round(exchange.usdPerBtc * 100);
  const [getOutput, getInput] =
    inputCurrency === 'USD' ? [getSatsRoundingDown, getCentsRoundingUp] : [getCentsRoundingDown, getSatsRoundingUp];
  const isExact =
    outputAmount === getOutput(inputAmount, centsPerBtc) || inputAmount === getInput(outputAmount, centsPerBtc);
  if (!isExact || !record.prices.has(centsPerBtc)) {
    record.violations.push(`${note}: the server stated an incorrect exchange=${JSON.stringify(exchange)}`);
  }
}

export function verifyQuote(operation: Operation, { direction, inputAmount, outputAmount, rate }: Quote): void {
  const inputCurrency = direction === 'usdToBtc' ? 'USD' : 'BTC';
  verifyExchange(operation, { inputCurrency, inputAmount, outputAmount, usdPerBtc: rate });
}
