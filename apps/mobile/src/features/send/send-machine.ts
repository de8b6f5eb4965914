import type { TransferPreview } from '@wallet/api';
import { assign, fromPromise, setup } from 'xstate';

interface SendOperations {
  previewTransfer: () => Promise<TransferPreview>;
  /** Has the contract of `useSubmitPayment`. */
  submitTransfer: (preview: TransferPreview, note: string) => Promise<string | null>;
}

interface SendContext extends SendOperations {
  preview: TransferPreview | null;
  note: string;
  transactionId: string | null;
  error: unknown;
}

type SendEvent = { type: 'retry' } | { type: 'confirm'; note: string };

export const sendMachine = setup({
  types: { input: {} as SendOperations, context: {} as SendContext, events: {} as SendEvent },
  actors: {
    previewTransfer: fromPromise<TransferPreview, SendContext>(({ input }) => input.previewTransfer()),
    submitTransfer: fromPromise<string | null, SendContext>(
      async ({ input }) => input.preview && input.submitTransfer(input.preview, input.note),
    ),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, preview: null, note: '', transactionId: null, error: null }),
  initial: 'previewing',
  states: {
    previewing: {
      entry: assign({ error: null }),
      invoke: {
        src: 'previewTransfer',
        input: ({ context }) => context,
        onDone: { target: 'reviewing', actions: assign({ preview: ({ event }) => event.output }) },
        onError: { target: 'previewFailed', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    previewFailed: { on: { retry: 'previewing' } },
    // Only this state accepts `confirm`, so a second tap cannot start a second payment.
    reviewing: {
      on: { confirm: { target: 'submitting', actions: assign({ note: ({ event }) => event.note, error: null }) } },
    },
    submitting: {
      invoke: {
        src: 'submitTransfer',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output === null, target: 'reviewing' },
          { target: 'submitted', actions: assign({ transactionId: ({ event }) => event.output }) },
        ],
        onError: { target: 'reviewing', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    submitted: { type: 'final' },
  },
});
