import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { ERROR_CODES } from '../errors/error-catalog.ts';
import { failWith, idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import { transactionSchema } from '../schemas/transactions.ts';
import { type PageQuery, type ReasonRequest, reasonSchema } from './common.ts';

const RAIL_TIMEOUT_MS = 60_000;

export const EXTERNAL_RAILS = ['lightning', 'onchain', 'bank', 'tax', 'atm'] as const;
export type ExternalRail = (typeof EXTERNAL_RAILS)[number];

export const RESOLUTION_ACTIONS = ['settle', 'release'] as const;
export type ResolutionAction = (typeof RESOLUTION_ACTIONS)[number];

/**
 * `inProgress`: the rail can still pay. `paid`, `failed`: its final result. `notSent`: it has nothing to pay.
 * `unknown`: it cannot tell the result, so the operators' evidence decides.
 */
export const RAIL_STATES = ['inProgress', 'paid', 'failed', 'notSent', 'unknown', 'unreachable'] as const;
export type RailState = (typeof RAIL_STATES)[number];

export const railStatusSchema = z.object({
  state: z.enum(RAIL_STATES),
  allowedActions: z.array(z.enum(RESOLUTION_ACTIONS)),
});
export type RailStatus = z.infer<typeof railStatusSchema>;

export const resolutionRequestSchema = z.object({
  action: z.enum(RESOLUTION_ACTIONS).describe('settle: the money moved. release: it did not, so the payment fails'),
  reason: reasonSchema,
  usdCents: z.int().positive().optional().describe('To settle a cash code: what the ATM dispensed or counted'),
  preimage: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[\da-f]{64}$/, failWith('preimage_required'))
    .optional()
    .describe('To settle a Lightning payment whose rail state is unknown: the recipient’s proof of payment'),
});
export type ResolutionRequest = z.infer<typeof resolutionRequestSchema>;

export const manualResolutionSchema = z.object({
  id: idSchema,
  transactionId: idSchema,
  action: z.enum(RESOLUTION_ACTIONS),
  usdCents: z.int().nullable(),
  reason: z.string(),
  status: z.enum(['proposed', 'approved', 'rejected']),
  proposerId: idSchema,
  proposerName: z.string(),
  proposedAt: timestampSchema,
  deciderName: z.string().nullable(),
  decidedAt: timestampSchema.nullable(),
});
export type ManualResolution = z.infer<typeof manualResolutionSchema>;

export const overduePaymentSchema = z.object({
  id: idSchema.describe('The id of the transaction'),
  rail: z.enum(EXTERNAL_RAILS),
  transaction: transactionSchema,
  userId: idSchema,
  fullName: z.string().nullable(),
  claim: z
    .object({
      id: idSchema,
      atmId: idSchema,
      atmName: z.string(),
      claimedAt: timestampSchema,
      refusedCents: z.int().nullable().describe('The amount of the latest report that the server refused'),
    })
    .nullable()
    .describe('Only for a cash code'),
  resolution: manualResolutionSchema.nullable().describe('The proposed or approved resolution'),
});
export type OverduePayment = z.infer<typeof overduePaymentSchema>;

export const refusedAtmReportSchema = z.object({
  id: idSchema,
  atmId: idSchema,
  atmName: z.string(),
  claimId: idSchema,
  usdCents: z.int(),
  errorCode: z.enum(ERROR_CODES),
  receivedAt: timestampSchema,
  transactionId: idSchema.nullable().describe('Null if the machine has no such claim'),
  userId: idSchema.nullable(),
  bookedCents: z.int().nullable().describe('What the ledger booked for the claim. Null while it is pending'),
  resolution: manualResolutionSchema.nullable().describe('The proposed correction'),
});
export type RefusedAtmReport = z.infer<typeof refusedAtmReportSchema>;

/** For the role `supportOperator`. Lists are oldest first. */
export interface OverduePaymentsClient {
  listOverduePayments: (query?: PageQuery) => Promise<Page<OverduePayment>>;
  /** Also returns a payment that has ended. */
  getOverduePayment: (id: string) => Promise<OverduePayment>;
  /** Queries the rail now. */
  getRailStatus: (id: string) => Promise<RailStatus>;
  proposeResolution: (transactionId: string, body: ResolutionRequest) => Promise<ManualResolution>;
  /** Queries the rail again and moves the money. The proposer cannot call it. */
  approveResolution: (resolutionId: string) => Promise<ManualResolution>;
  /** The proposer can call it too, to withdraw the proposal. */
  rejectResolution: (resolutionId: string, body: ReasonRequest) => Promise<ManualResolution>;
  listRefusedAtmReports: (query?: PageQuery) => Promise<Page<RefusedAtmReport>>;
  /** Proposes to book the difference between `usdCents` and `bookedCents`. A second operator approves it. */
  proposeAtmCorrection: (reportId: string, body: ReasonRequest) => Promise<ManualResolution>;
  /** Takes an investigated report off the queue. It moves no money. */
  closeRefusedAtmReport: (id: string, body: ReasonRequest) => Promise<void>;
}

export function createOverduePaymentsClient(sendRequest: SendRequest): OverduePaymentsClient {
  const timeoutMs = RAIL_TIMEOUT_MS;
  return {
    listOverduePayments: (query) => sendRequest('GET', '/overdue-payments', { query }),
    getOverduePayment: (id) => sendRequest('GET', `/overdue-payments/${id}`),
    getRailStatus: (id) => sendRequest('GET', `/overdue-payments/${id}/rail-status`, { timeoutMs }),
    proposeResolution: (id, body) => sendRequest('POST', `/overdue-payments/${id}/resolutions`, { body, timeoutMs }),
    approveResolution: (id) => sendRequest('POST', `/resolutions/${id}/approve`, { timeoutMs }),
    rejectResolution: (id, body) => sendRequest('POST', `/resolutions/${id}/reject`, { body }),
    listRefusedAtmReports: (query) => sendRequest('GET', '/refused-atm-reports', { query }),
    proposeAtmCorrection: (id, body) => sendRequest('POST', `/refused-atm-reports/${id}/resolutions`, { body }),
    closeRefusedAtmReport: (id, body) => sendRequest('POST', `/refused-atm-reports/${id}/close`, { body }),
  };
}
