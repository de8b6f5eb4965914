import type {
  AuthorizationRequest,
  PinRequest,
  Recovery,
  RecoveryRequest,
  RecoveryState,
  SessionStatus,
} from '../schemas/index.ts';
import { UPLOAD_TIMEOUT_MS } from './kyc.ts';
import type { SendRequest } from './send-request.ts';

/** A recovery belongs to a session that has passed only the sign-in code. A cashier calls `openOwnWallet` first. */
export interface RecoveryClient {
  /**
   * `forgotPin` needs a sign-in with the account's number, whose `nextStep` is `unlock`. `lostPhone` needs a sign-in
   * with the new number, which has no PIN. A rejected request can be submitted again.
   */
  submitRecovery: (body: RecoveryRequest) => Promise<Recovery>;
  /** Removes the PIN of a user whose identity was rejected, so that this session can submit `lostPhone`. */
  cancelSignUp: (body: AuthorizationRequest) => Promise<SessionStatus>;
  getRecovery: () => Promise<RecoveryState>;
  /**
   * Sets the new PIN after an approval, unlocks this session and revokes the others. The token stays valid; after
   * `lostPhone` it belongs to the recovered account, so `userId` changes.
   */
  completeRecovery: (body: PinRequest) => Promise<SessionStatus>;
}

export function createRecoveryClient(sendRequest: SendRequest): RecoveryClient {
  return {
    submitRecovery: (body) => sendRequest('POST', '/recovery', { body, timeoutMs: UPLOAD_TIMEOUT_MS }),
    cancelSignUp: (body) => sendRequest('POST', '/recovery/cancel-sign-up', { body }),
    getRecovery: () => sendRequest('GET', '/recovery'),
    completeRecovery: (body) => sendRequest('POST', '/recovery/pin', { body }),
  };
}
