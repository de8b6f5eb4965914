import type { ConversionDirection } from '@wallet/domain';
import { createConversion, createQuote } from '@wallet/server/features/conversions/index.ts';
import type { DemoEvent } from './demo-event.ts';

function buildConversion(direction: ConversionDirection, inputAmount: number): DemoEvent['execute'] {
  return async ({ context, session, payment }) => {
    const quote = await createQuote(context, session, { direction, inputAmount });
    return createConversion(context, session, { ...payment, quoteId: quote.id });
  };
}

export const CONVERSION_EVENTS: DemoEvent[] = [
  { daysAgo: 31, time: '11:15', username: 'carlos', execute: buildConversion('usdToBtc', 20_000) },
  { daysAgo: 27, time: '21:03', username: 'ana', execute: buildConversion('usdToBtc', 7500) },
  { daysAgo: 14, time: '15:40', username: 'ana', execute: buildConversion('btcToUsd', 30_000) },
  { daysAgo: 7, time: '09:26', username: 'marta', execute: buildConversion('usdToBtc', 5000) },
  { daysAgo: 1, time: '14:05', username: 'ana', execute: buildConversion('usdToBtc', 10_000) },
];
