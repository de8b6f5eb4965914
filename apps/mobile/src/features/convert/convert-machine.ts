import { hasErrorCode, type Quote } from '@wallet/api';
import { assign, fromPromise, setup } from 'xstate';

interface ConvertOperations {
  createQuote: () => Promise<Quote>;
  /** Has the contract of `useSubmitPayment`. */
  submitConversion: (quote: Quote) => Promise<string | null>;
}

interface ConvertContext extends ConvertOperations {
  quote: Quote | null;
  transactionId: string | null;
  error: unknown;
}

type ConvertEvent = { type: 'confirm' } | { type: 'expire' } | { type: 'refresh' };

export const convertMachine = setup({
  types: { input: {} as ConvertOperations, context: {} as ConvertContext, events: {} as ConvertEvent },
  actors: {
    createQuote: fromPromise<Quote, ConvertContext>(({ input }) => input.createQuote()),
    submitConversion: fromPromise<string | null, ConvertContext>(
      async ({ input }) => input.quote && input.submitConversion(input.quote),
    ),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, quote: null, transactionId: null, error: null }),
  initial: 'quoting',
  states: {
    quoting: {
      entry: assign({ error: null }),
      invoke: {
        src: 'createQuote',
        input: ({ context }) => context,
        onDone: { target: 'locked', actions: assign({ quote: ({ event }) => event.output }) },
        onError: { target: 'quoteFailed', actions: assign({ quote: null, error: ({ event }) => event.error }) },
      },
    },
    quoteFailed: { on: { refresh: 'quoting' } },
    locked: { on: { confirm: 'submitting', expire: 'expired' } },
    expired: { on: { refresh: 'quoting' } },
    // `expire` is ignored here: once the request may have been sent, only the server decides whether it was in time.
    submitting: {
      entry: assign({ error: null }),
      invoke: {
        src: 'submitConversion',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output === null, target: 'locked' },
          { target: 'submitted', actions: assign({ transactionId: ({ event }) => event.output }) },
        ],
        onError: [
          { guard: ({ event }) => hasErrorCode(event.error, 'quote_expired', 'quote_not_found'), target: 'expired' },
          { target: 'locked', actions: assign({ error: ({ event }) => event.error }) },
        ],
      },
    },
    submitted: { type: 'final' },
  },
});
