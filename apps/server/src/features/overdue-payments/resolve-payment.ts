import type { ErrorCode } from '@wallet/api';
import { type RailState, type RailStatus, RESOLUTION_ACTIONS, type ResolutionRequest } from '@wallet/api/console';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { OperatorSession } from '../../auth/operator-sessions.ts';
import { assertSecondOperator } from '../../auth/second-operator.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import {
  type ClosePayment,
  type Evidence,
  MAX_TRANSIT_SECONDS,
  type RailInspection,
} from '../../jobs/rail-inspection.ts';
import { executeAudited } from '../audit/index.ts';
import { requireOverduePayment } from './overdue-payments.ts';
import { inspectRail } from './rails.ts';
import { acceptRefusedReport } from './refused-reports.ts';
import { getResolution, type Resolution, storeDecision, storeProposal } from './resolutions.ts';

/** The error for an action that a state does not permit. */
const ERROR_CODE_BY_STATE: Record<RailState, ErrorCode> = {
  inProgress: 'rail_can_still_pay',
  unknown: 'rail_can_still_pay',
  paid: 'rail_result_differs',
  failed: 'rail_result_differs',
  notSent: 'rail_result_differs',
  unreachable: 'rail_unreachable',
};

function requireAction(inspection: RailInspection, proposal: Evidence & Pick<Resolution, 'action'>): ClosePayment {
  const { action } = proposal;
  const closePayment = inspection[action];
  if (!closePayment) {
    throw new ApiError(ERROR_CODE_BY_STATE[inspection.state], `railState=${inspection.state} forbids action=${action}`);
  }
  if (action === 'settle') {
    inspection.assertEvidence?.(proposal);
    const { movedCents } = inspection;
    if (movedCents !== undefined && movedCents !== proposal.usdCents) {
      throw new ApiError('rail_result_differs', `movedCents=${movedCents} is not usdCents=${proposal.usdCents}`);
    }
  }
  return closePayment;
}

export async function getRailStatus(context: Context, transactionId: string): Promise<RailStatus> {
  const inspection = await inspectRail(context, await requireOverduePayment(context, transactionId));
  return { state: inspection.state, allowedActions: RESOLUTION_ACTIONS.filter((action) => inspection[action]) };
}

export async function proposeResolution(
  context: Context,
  proposer: OperatorSession,
  transactionId: string,
  { action, reason, usdCents, preimage }: ResolutionRequest,
): Promise<Resolution> {
  const payment = await requireOverduePayment(context, transactionId);
  // The second operator would approve an amount that has no effect.
  if (usdCents && (payment.rail !== 'atm' || action !== 'settle')) {
    throw new ApiError('invalid_request', 'only the settlement of a cash code has an amount', { field: 'usdCents' });
  }
  const inspection = await inspectRail(context, payment);
  const settledCents = action === 'settle' ? (usdCents ?? inspection.movedCents) : undefined;
  const proposal = { transactionId, action, reason, usdCents: settledCents ?? null, preimage: preimage ?? null };
  requireAction(inspection, proposal);
  return storeProposal(context, proposer, proposal);
}

/** Queries the rail again, and returns the function that executes `resolution` if the rail's state still permits it. */
async function prepareClosure(context: Context, resolution: Resolution): Promise<ClosePayment> {
  const { transactionId, refusedReportId, proposedAt } = resolution;
  if (refusedReportId) {
    return (dbTransaction, closedAt) => acceptRefusedReport(dbTransaction, refusedReportId, closedAt);
  }
  // Read first: only a response from after the transit time proves that no request will arrive.
  const inspectedAt = context.clock.getNow();
  const inspection = await inspectRail(context, await requireOverduePayment(context, transactionId));
  const closePayment = requireAction(inspection, resolution);
  const transitEnd = addSeconds(proposedAt, MAX_TRANSIT_SECONDS);
  if (inspection.canBeInTransit && inspectedAt < transitEnd) {
    throw new ApiError('release_too_early', `a request for transactionId=${transactionId} can be in transit`, {
      retryAfterSeconds: differenceInSeconds(transitEnd, inspectedAt, { roundingMethod: 'ceil' }),
    });
  }
  return closePayment;
}

/** Executes a proposal as its second operator. The decision, the postings and the audit event commit together. */
export async function approveResolution(context: Context, approver: OperatorSession, id: string): Promise<Resolution> {
  const resolution = await getResolution(context.database, id);
  const { transactionId, status, action, usdCents, proposerId, proposerName, proposerSponsorId } = resolution;
  if (status !== 'proposed') {
    throw new ApiError('case_already_decided', `resolutionId=${id} has status=${status}`);
  }
  assertSecondOperator({ operatorId: proposerId, sponsorId: proposerSponsorId }, approver);
  const closePayment = await prepareClosure(context, resolution);

  const details = { action, usdCents: usdCents ?? undefined, proposerName };
  const event = { action: 'resolution.approve', targetId: transactionId, details } as const;
  return executeAudited(context, approver, event, async (dbTransaction) => {
    const decidedAt = context.clock.getNow();
    const result = await storeDecision(dbTransaction, id, {
      status: 'approved',
      deciderId: approver.operatorId,
      decidedAt,
    });
    if (!(await closePayment(dbTransaction, decidedAt, resolution))) {
      throw new ApiError('payment_not_overdue', `transactionId=${transactionId} changed during the approval`);
    }
    return result;
  });
}

export async function rejectResolution(
  context: Context,
  operator: OperatorSession,
  id: string,
  reason: string,
): Promise<Resolution> {
  const { transactionId, action } = await getResolution(context.database, id);
  const event = { action: 'resolution.reject', targetId: transactionId, details: { action, reason } } as const;
  const decision = { status: 'rejected', deciderId: operator.operatorId, decidedAt: context.clock.getNow() } as const;
  return executeAudited(context, operator, event, (dbTransaction) => storeDecision(dbTransaction, id, decision));
}
