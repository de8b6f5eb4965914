import { hash } from 'node:crypto';
import { status } from '@grpc/grpc-js';
import { MSAT_PER_SAT } from '@wallet/domain';
import type { LndConnection } from './connection.ts';
import { catchGrpcCodes, hasGrpcCode } from './lnd-error.ts';
import { LIGHTNING, type PaymentMessage, ROUTER } from './protos.ts';

interface DecodedPaymentRequest {
  paymentHash: string;
  payeePublicKey: string;
  amountMsat: bigint | null;
}

export type PaymentFailure = 'noRoute' | 'rejectedByRecipient' | 'other';

export type NodePayment =
  | { status: 'pending' }
  | { status: 'succeeded'; preimage: string; amountMsat: bigint; feeMsat: bigint }
  | {
      status: 'failed';
      failure: PaymentFailure;
      /** A retry replaces the node's record of a payment hash. This distinguishes the records. */
      attemptId: string;
      /** When the last HTLC failed. Null if the record has no HTLC. */
      resolvedAt: Date | null;
    };

interface NewPayment {
  paymentRequest: string;
  /** Null if the invoice has an amount. */
  amountSats: number | null;
  feeLimitSats: number;
}

/** Outgoing Lightning payments. */
export interface PaymentOperations {
  /** Returns null if the node cannot decode `paymentRequest`. */
  decodePaymentRequest: (paymentRequest: string) => Promise<DecodedPaymentRequest | null>;
  /** Probes a route for an invoice with an amount. Returns a lower bound of the fee, or null if the probe fails. */
  probeFeeMsat: (paymentRequest: string) => Promise<bigint | null>;
  /**
   * Submits a payment and waits a few seconds for it to end. Only `findPayment` gives its outcome.
   * `rejection` is the node's error if the node itself ended the request, which is then no longer in transit.
   */
  sendPayment: (payment: NewPayment) => Promise<{ rejection: string | null }>;
  /** Null does not exclude a request that is still in transit. */
  findPayment: (paymentHash: string) => Promise<NodePayment | null>;
}

const PROBE_TIMEOUT_SECONDS = 4;
const RESULT_TIMEOUT_MS = 3000;
/** Both ends enforce a deadline. If the node is first, it resets the stream, which the client reports as `CANCELLED`. */
const DEADLINE_CODES = [status.DEADLINE_EXCEEDED, status.CANCELLED];
const ROUTING_TIMEOUT_SECONDS = 60;
/** About one week: the longest that a route can hold the user's funds. */
const CLTV_LIMIT_BLOCKS = 1008;
const NANOSECONDS_PER_MILLISECOND = 1_000_000n;

const FAILURES: Partial<Record<PaymentMessage['failureReason'], PaymentFailure>> = {
  FAILURE_REASON_NO_ROUTE: 'noRoute',
  FAILURE_REASON_TIMEOUT: 'noRoute',
  // The balance of the node's channels, not the user's.
  FAILURE_REASON_INSUFFICIENT_BALANCE: 'noRoute',
  FAILURE_REASON_INCORRECT_PAYMENT_DETAILS: 'rejectedByRecipient',
};

function getLastResolveTime({ htlcs }: PaymentMessage): Date | null {
  const resolveTimesMs = htlcs.map(({ resolveTimeNs }) => Number(BigInt(resolveTimeNs) / NANOSECONDS_PER_MILLISECOND));
  return resolveTimesMs.length > 0 ? new Date(Math.max(...resolveTimesMs)) : null;
}

function toNodePayment(paymentHash: string, payment: PaymentMessage): NodePayment {
  switch (payment.status) {
    case 'SUCCEEDED':
      if (hash('sha256', Buffer.from(payment.paymentPreimage, 'hex')) !== paymentHash) {
        throw new Error(`the node's preimage does not match paymentHash=${paymentHash}`);
      }
      return {
        status: 'succeeded',
        preimage: payment.paymentPreimage,
        amountMsat: BigInt(payment.valueMsat),
        feeMsat: BigInt(payment.feeMsat),
      };
    case 'FAILED':
      return {
        status: 'failed',
        failure: FAILURES[payment.failureReason] ?? 'other',
        attemptId: `${payment.paymentIndex}:${payment.creationTimeNs}`,
        resolvedAt: getLastResolveTime(payment),
      };
    default:
      return { status: 'pending' };
  }
}

export function createPaymentOperations({ callUnary, readFirstMessage }: LndConnection): PaymentOperations {
  return {
    async decodePaymentRequest(payReq) {
      const decoded = await catchGrpcCodes(callUnary(LIGHTNING.DecodePayReq, { payReq }), status.UNKNOWN);
      if (!decoded) {
        return null;
      }
      const amountMsat = decoded.numMsat === '0' ? null : BigInt(decoded.numMsat);
      return { paymentHash: decoded.paymentHash, payeePublicKey: decoded.destination, amountMsat };
    },

    async probeFeeMsat(paymentRequest) {
      const response = callUnary(ROUTER.EstimateRouteFee, { paymentRequest, timeout: PROBE_TIMEOUT_SECONDS });
      const estimate = await catchGrpcCodes(response, status.UNKNOWN, ...DEADLINE_CODES);
      return estimate?.failureReason === 'FAILURE_REASON_NONE' ? BigInt(estimate.routingFeeMsat) : null;
    },

    async sendPayment({ paymentRequest, amountSats, feeLimitSats }) {
      const request = {
        paymentRequest,
        amt: amountSats ?? 0,
        feeLimitMsat: String(BigInt(feeLimitSats) * MSAT_PER_SAT),
        timeoutSeconds: ROUTING_TIMEOUT_SECONDS,
        cltvLimit: CLTV_LIMIT_BLOCKS,
        noInflightUpdates: true,
      };
      try {
        const response = readFirstMessage(ROUTER.SendPaymentV2, request, RESULT_TIMEOUT_MS);
        await catchGrpcCodes(response, status.ALREADY_EXISTS, ...DEADLINE_CODES);
        return { rejection: null };
      } catch (error) {
        if (hasGrpcCode(error, status.UNKNOWN, status.INVALID_ARGUMENT)) {
          return { rejection: error.message };
        }
        throw error;
      }
    },

    async findPayment(paymentHash) {
      const response = readFirstMessage(ROUTER.TrackPaymentV2, { paymentHash: Buffer.from(paymentHash, 'hex') });
      const payment = await catchGrpcCodes(response, status.NOT_FOUND);
      return payment && toNodePayment(paymentHash, payment);
    },
  };
}
