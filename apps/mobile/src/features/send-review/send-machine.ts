import { hasErrorCode, type OnchainSpeed } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import { assign, fromPromise, setup } from 'xstate';
import type { PreviewedTransfer } from './preview-transfer.ts';

/** What Review showed when the user confirmed. */
export interface ApprovedTransfer {
  /** Has the amount and fee of `speed`. */
  preview: PreviewedTransfer;
  speed?: OnchainSpeed;
  currency: Currency;
  note: string;
}

interface SendOperations {
  previewTransfer: () => Promise<PreviewedTransfer>;
  /** Has the contract of `useSubmitPayment`. */
  submitTransfer: (transfer: ApprovedTransfer) => Promise<string | null>;
}

interface SendContext extends SendOperations {
  preview: PreviewedTransfer | null;
  transfer: ApprovedTransfer | null;
  transactionId: string | null;
  error: unknown;
}

type SendEvent = { type: 'retry' } | { type: 'confirm'; transfer: ApprovedTransfer };

export const sendMachine = setup({
  types: { input: {} as SendOperations, context: {} as SendContext, events: {} as SendEvent },
  actors: {
    previewTransfer: fromPromise<PreviewedTransfer, SendContext>(({ input }) => input.previewTransfer()),
    submitTransfer: fromPromise<string | null, SendContext>(
      async ({ input }) => input.transfer && input.submitTransfer(input.transfer),
    ),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, preview: null, transfer: null, transactionId: null, error: null }),
  initial: 'previewing',
  states: {
    previewing: {
      entry: assign({ preview: null }),
      invoke: {
        src: 'previewTransfer',
        input: ({ context }) => context,
        onDone: { target: 'reviewing', actions: assign({ preview: ({ event }) => event.output }) },
        onError: { target: 'previewFailed', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    previewFailed: { on: { retry: { target: 'previewing', actions: assign({ error: null }) } } },
    // Only this state accepts `confirm`, so a second tap cannot start a second payment.
    reviewing: {
      on: {
        retry: { target: 'previewing', actions: assign({ error: null }) },
        confirm: { target: 'submitting', actions: assign({ transfer: ({ event }) => event.transfer, error: null }) },
      },
    },
    submitting: {
      invoke: {
        src: 'submitTransfer',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output === null, target: 'reviewing' },
          { target: 'submitted', actions: assign({ transactionId: ({ event }) => event.output }) },
        ],
        onError: { target: 'rejected', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    rejected: {
      always: [
        { guard: ({ context }) => hasErrorCode(context.error, 'fee_changed'), target: 'previewing' },
        { target: 'reviewing' },
      ],
    },
    submitted: { type: 'final' },
  },
});
