import { type Authorization, type ErrorCode, hasErrorCode } from '@wallet/api';
import { createRequiredContext } from '../state/create-required-context.ts';

const AUTHORIZATION_ERROR_CODES: ErrorCode[] = [
  'wrong_pin',
  'invalid_biometric_token',
  'account_locked',
  'pin_reset_required',
];

/** Returns true for a failure that the prompt itself shows, and after which it stays open. */
export function isAuthorizationError(error: unknown): boolean {
  return hasErrorCode(error, ...AUTHORIZATION_ERROR_CODES);
}

export interface AuthorizationRequest<Result> {
  /** What the user is authorizing, such as "To send $4.00 to Carlos R." */
  description: string;
  /** Sends the request. It is called again after each wrong PIN. */
  sendRequest: (authorization: Authorization) => Promise<Result>;
}

/**
 * Obtains the biometric token or the PIN and sends the request with it. Resolves with the response, or with null if
 * the user cancels. Wrong PINs and lockouts are shown in the prompt; any other error is a rejection. Until
 * `sendRequest` settles, the prompt blocks touches, the back gesture and Android's back button.
 */
type RequestAuthorization = <Result>(request: AuthorizationRequest<Result>) => Promise<Result | null>;

export const [PinPromptContext, useRequestAuthorization] = createRequiredContext<RequestAuthorization>('PinPrompt');
