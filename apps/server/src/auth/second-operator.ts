import { ApiError } from '../http/api-error.ts';
import type { OperatorSession } from './operator-sessions.ts';

type Participant = Pick<OperatorSession, 'operatorId' | 'sponsorId'>;

/**
 * Returns the id of the person who may control an account. An administrator sees the activation token of each account
 * that they invite or reset, so it counts as theirs until a second administrator confirms its holder.
 */
function getPrincipalId({ operatorId, sponsorId }: Participant): string {
  return sponsorId ?? operatorId;
}

/** Throws unless the accounts belong to two people. `proposer.sponsorId` is its value at the time of the proposal. */
export function assertSecondOperator(proposer: Participant, approver: Participant): void {
  if (proposer.operatorId === approver.operatorId) {
    throw new ApiError('second_operator_required', `operatorId=${approver.operatorId} is the proposer`);
  }
  if (getPrincipalId(proposer) === getPrincipalId(approver)) {
    throw new ApiError('operators_share_sponsor', `both accounts have principalId=${getPrincipalId(approver)}`);
  }
}

/** An unconfirmed administrator could be its sponsor under another name, so it cannot grant or remove access. */
export function assertConfirmed({ operatorId, sponsorId }: OperatorSession): void {
  if (sponsorId) {
    throw new ApiError('administrator_not_confirmed', `operatorId=${operatorId} has sponsorId=${sponsorId}`);
  }
}
