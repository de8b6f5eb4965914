import { status } from '@grpc/grpc-js';
import { LIGHTNING, ROUTER } from '@wallet/server/gateways/lnd/protos.ts';
import { RejectionError, type RpcRegistry } from './grpc-server.ts';
import { addChannelBalance, type NodeState, type OutsideInvoice, type SentPayment } from './node-state.ts';
import { decodePaymentRequest, generatePreimage, OUTSIDE_PRIVATE_KEY, signPaymentRequest } from './payment-requests.ts';

interface OutsideInvoiceOptions extends Partial<Pick<OutsideInvoice, 'outcome' | 'feeMsat'>> {
  /** Without it, the payer chooses the amount. */
  amountMsat?: number;
  description?: string;
  descriptionHash?: string;
  expirySeconds?: number;
}

export interface OutgoingPaymentControls {
  /** Returns an invoice of the outside wallet. */
  createInvoice: (options: OutsideInvoiceOptions) => Promise<string>;
  listHeldPayments: () => SentPayment[];
  resolveHeldPayment: (paymentHash: string, outcome: 'succeed' | 'reject') => Promise<void>;
  /** Deletes the HTLCs of failed payments, as LND does without `keep-failed-payment-attempts`. */
  deleteFailedAttempts: () => Promise<void>;
}

type PaymentResult = Pick<SentPayment, 'status' | 'failureReason' | 'paymentPreimage' | 'feeMsat'>;

function getResult(invoice: OutsideInvoice | undefined, feeLimitMsat: number): PaymentResult {
  const emptyResult = { failureReason: 'FAILURE_REASON_NONE', paymentPreimage: '0'.repeat(64), feeMsat: '0' } as const;
  if (!invoice || invoice.outcome === 'fail' || invoice.feeMsat > feeLimitMsat) {
    return { ...emptyResult, status: 'FAILED', failureReason: 'FAILURE_REASON_NO_ROUTE' };
  }
  switch (invoice.outcome) {
    case 'reject':
      return { ...emptyResult, status: 'FAILED', failureReason: 'FAILURE_REASON_INCORRECT_PAYMENT_DETAILS' };
    case 'hold':
      return { ...emptyResult, status: 'IN_FLIGHT' };
    case 'succeed':
      return {
        ...emptyResult,
        status: 'SUCCEEDED',
        paymentPreimage: invoice.preimage,
        feeMsat: String(invoice.feeMsat),
      };
  }
}

/** Runs the checks that LND makes before it stores a payment, and returns its hash and amount. */
function validatePayment(
  state: NodeState,
  request: { paymentRequest: string; amt: string },
): Pick<SentPayment, 'paymentHash' | 'valueMsat'> {
  const { paymentHash, amountMsat, expiresAt } = decodePaymentRequest(request.paymentRequest);
  if (expiresAt < state.clock.getNow()) {
    throw new RejectionError(`invoice expired. Valid until ${expiresAt.toISOString()}`);
  }
  if ((amountMsat === null) === (request.amt === '0')) {
    throw new RejectionError('exactly one of the invoice and the request must specify the amount');
  }
  if (state.issuedInvoices.get(paymentHash)) {
    throw new RejectionError('self-payments not allowed');
  }
  const previousStatus = state.payments.get(paymentHash)?.status;
  if (previousStatus && previousStatus !== 'FAILED') {
    const details = previousStatus === 'SUCCEEDED' ? 'invoice is already paid' : 'payment is in transition';
    throw new RejectionError(details, status.ALREADY_EXISTS);
  }
  return { paymentHash, valueMsat: String(amountMsat ?? Number(request.amt) * 1000) };
}

function getSpentMsat(payment: SentPayment | undefined): number {
  return !payment || payment.status === 'FAILED' ? 0 : Number(payment.valueMsat) + Number(payment.feeMsat);
}

/** Replaces the record of the payment's hash, and applies the difference to the channel balance. */
async function storePayment(state: NodeState, payment: SentPayment): Promise<void> {
  const changeMsat = getSpentMsat(state.payments.get(payment.paymentHash)) - getSpentMsat(payment);
  await Promise.all([state.payments.set(payment.paymentHash, payment), addChannelBalance(state, changeMsat)]);
}

function getTimeNs({ clock }: NodeState): string {
  return `${clock.getNow().getTime()}000000`;
}

function registerMethods(registry: RpcRegistry, state: NodeState): void {
  registry.addMethod(LIGHTNING.DecodePayReq, ({ payReq }) => {
    const { paymentHash, payeePublicKey, amountMsat } = decodePaymentRequest(payReq);
    return { paymentHash, destination: payeePublicKey, numMsat: String(amountMsat ?? 0) };
  });

  registry.addMethod(ROUTER.EstimateRouteFee, ({ paymentRequest }) => {
    const { paymentHash, amountMsat } = decodePaymentRequest(paymentRequest);
    if (amountMsat === null) {
      throw new RejectionError('payment request amount must be greater than 0');
    }
    const invoice = state.outsideInvoices.get(paymentHash);
    return !invoice || invoice.outcome === 'fail'
      ? ({ failureReason: 'FAILURE_REASON_NO_ROUTE' } as const)
      : { routingFeeMsat: invoice.feeMsat };
  });

  registry.addMethod(ROUTER.SendPaymentV2, async (request) => {
    const { paymentHash, valueMsat } = validatePayment(state, request);
    const paymentIndex = (state.counters.get('paymentIndex') ?? 0) + 1;
    const payment = {
      ...getResult(state.outsideInvoices.get(paymentHash), Number(request.feeLimitMsat)),
      paymentHash,
      valueMsat,
      paymentIndex: String(paymentIndex),
      creationTimeNs: getTimeNs(state),
    };
    await Promise.all([state.counters.set('paymentIndex', paymentIndex), storePayment(state, payment)]);
    if (payment.status === 'IN_FLIGHT' && request.noInflightUpdates) {
      // LND sends nothing and resets the stream at the client's deadline. This has the same result with no wait.
      throw new RejectionError('Call cancelled', status.CANCELLED);
    }
    return payment;
  });

  registry.addMethod(ROUTER.TrackPaymentV2, ({ paymentHash }) => {
    const payment = state.payments.get(paymentHash.toString('hex'));
    if (!payment) {
      throw new RejectionError("payment isn't initiated", status.NOT_FOUND);
    }
    return payment;
  });
}

export function registerOutgoingPayments(registry: RpcRegistry, state: NodeState): OutgoingPaymentControls {
  registerMethods(registry, state);
  return {
    async createInvoice({
      amountMsat = 0,
      outcome = 'succeed',
      feeMsat = 0,
      description = '',
      descriptionHash,
      expirySeconds = 3600,
    }) {
      const { preimage, paymentHash } = generatePreimage();
      await state.outsideInvoices.set(paymentHash, { preimage, outcome, feeMsat });
      const fields = {
        paymentHash,
        amountMsat,
        description,
        descriptionHash,
        expirySeconds,
        createdAt: state.clock.getNow(),
      };
      return signPaymentRequest(fields, OUTSIDE_PRIVATE_KEY);
    },

    listHeldPayments: () => state.payments.listValues().filter((payment) => payment.status === 'IN_FLIGHT'),

    async resolveHeldPayment(paymentHash, outcome) {
      const payment = state.payments.get(paymentHash);
      const invoice = state.outsideInvoices.get(paymentHash);
      if (payment?.status !== 'IN_FLIGHT' || !invoice) {
        throw new RejectionError(`paymentHash=${paymentHash} has no held payment`);
      }
      const result = getResult({ ...invoice, outcome }, invoice.feeMsat);
      await storePayment(state, { ...payment, ...result, htlcs: [{ resolveTimeNs: getTimeNs(state) }] });
    },

    async deleteFailedAttempts() {
      const failedPayments = state.payments.listValues().filter((payment) => payment.status === 'FAILED');
      for (const payment of failedPayments) {
        await state.payments.set(payment.paymentHash, { ...payment, htlcs: [] });
      }
    },
  };
}
