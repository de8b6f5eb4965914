import type { Charge, ChargeRequest } from '@wallet/api';
import { assign, fromPromise, setup } from 'xstate';

interface ChargeInput {
  /** As input, an open charge to resume. */
  charge: Charge | null;
  createCharge: (request: ChargeRequest) => Promise<Charge>;
  cancelCharge: (id: string) => Promise<Charge>;
}

export type CancelFailure = 'requestFailed' | 'paymentInProgress';

interface ChargeContext extends ChargeInput {
  /** Kept after a cancellation or a failure, so that the cashier does not type it again. */
  request: ChargeRequest;
  /** The rejection of `request`. */
  error: unknown;
  /** Why the charge is still open after a cancellation. */
  cancelFailure: CancelFailure | null;
}

export type ChargeEvent =
  | { type: 'create'; request: ChargeRequest }
  | { type: 'update'; charge: Charge }
  | { type: 'cancel' }
  | { type: 'reset' };

export const chargeMachine = setup({
  types: { input: {} as ChargeInput, context: {} as ChargeContext, events: {} as ChargeEvent },
  actors: {
    createCharge: fromPromise<Charge, ChargeContext>(({ input }) => input.createCharge(input.request)),
    cancelCharge: fromPromise<Charge | null, ChargeContext>(
      async ({ input }) => input.charge && input.cancelCharge(input.charge.id),
    ),
  },
}).createMachine({
  id: 'charge',
  context: ({ input }) => ({
    ...input,
    request: {
      rail: input.charge?.rail ?? 'internal',
      usdCents: input.charge?.usdCents ?? 0,
      note: input.charge?.note,
    },
    error: null,
    cancelFailure: null,
  }),
  initial: 'starting',
  states: {
    starting: {
      always: [{ guard: ({ context }) => context.charge !== null, target: 'unpaid' }, { target: 'entering' }],
    },
    // `creating` ignores `create`, so a second tap cannot create a second charge.
    entering: {
      entry: assign({ charge: null }),
      on: { create: { target: 'creating', actions: assign({ request: ({ event }) => event.request }) } },
    },
    creating: {
      entry: assign({ charge: null, error: null, cancelFailure: null }),
      invoke: {
        src: 'createCharge',
        input: ({ context }) => context,
        onDone: { target: 'unpaid', actions: assign({ charge: ({ event }) => event.output }) },
        onError: { target: 'entering', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    // A payment takes precedence in each of these states: it can settle during a cancellation or just after the expiry.
    unpaid: {
      always: { guard: ({ context }) => context.charge?.status === 'paid', target: 'paid' },
      on: { update: { actions: assign({ charge: ({ event }) => event.charge }) } },
      initial: 'waiting',
      states: {
        waiting: {
          always: { guard: ({ context }) => context.charge?.status === 'expired', target: 'expired' },
          on: { cancel: 'canceling' },
        },
        canceling: {
          entry: assign({ cancelFailure: null }),
          invoke: {
            src: 'cancelCharge',
            input: ({ context }) => context,
            onDone: [
              { guard: ({ event }) => event.output?.status === 'expired', target: '#charge.entering' },
              {
                target: 'waiting',
                actions: assign({ charge: ({ event }) => event.output, cancelFailure: 'paymentInProgress' }),
              },
            ],
            onError: { target: 'waiting', actions: assign({ cancelFailure: 'requestFailed' }) },
          },
        },
        expired: { on: { create: '#charge.creating' } },
      },
    },
    paid: {},
  },
  on: {
    reset: {
      target: '.entering',
      actions: assign({ request: ({ context }) => ({ rail: context.request.rail, usdCents: 0 }), error: null }),
    },
  },
});
