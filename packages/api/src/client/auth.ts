import type {
  AuthorizationRequest,
  BiometricEnrollment,
  NewSession,
  PinChange,
  PinRequest,
  SessionStatus,
  SignInCodeRequest,
  TerminalSelection,
  VerifyCodeRequest,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface AuthClient {
  requestSignInCode: (body: SignInCodeRequest) => Promise<void>;
  verifySignInCode: (body: VerifyCodeRequest) => Promise<NewSession>;
  getSessionStatus: () => Promise<SessionStatus>;
  revokeSession: () => Promise<void>;
  /** Gives this session the role `cashier` at that terminal, and accepts its invite. */
  openTerminal: (body: TerminalSelection) => Promise<SessionStatus>;
  /** Ends the role `cashier`. The session then needs the PIN or the sign-up. */
  openOwnWallet: () => Promise<SessionStatus>;
  setPin: (body: PinRequest) => Promise<void>;
  unlockSession: (body: PinRequest) => Promise<void>;
  /** The app lock's check of the PIN or the biometric token. A wrong PIN counts towards the lockout. */
  unlockApp: (body: AuthorizationRequest) => Promise<void>;
  /** Revokes the other sessions. This session keeps its biometric token. */
  changePin: (body: PinChange) => Promise<void>;
  enableBiometrics: (body: PinRequest) => Promise<BiometricEnrollment>;
  disableBiometrics: () => Promise<void>;
}

export function createAuthClient(sendRequest: SendRequest): AuthClient {
  return {
    requestSignInCode: (body) => sendRequest('POST', '/auth/code', { body }),
    verifySignInCode: (body) => sendRequest('POST', '/auth/verify', { body }),
    getSessionStatus: () => sendRequest('GET', '/auth/session'),
    revokeSession: () => sendRequest('DELETE', '/auth/session'),
    openTerminal: (body) => sendRequest('PUT', '/auth/session/terminal', { body }),
    openOwnWallet: () => sendRequest('DELETE', '/auth/session/terminal'),
    setPin: (body) => sendRequest('POST', '/auth/pin', { body }),
    unlockSession: (body) => sendRequest('POST', '/auth/unlock', { body }),
    unlockApp: (body) => sendRequest('POST', '/auth/app-unlock', { body }),
    changePin: (body) => sendRequest('PUT', '/auth/pin', { body }),
    enableBiometrics: (body) => sendRequest('POST', '/auth/biometrics', { body }),
    disableBiometrics: () => sendRequest('DELETE', '/auth/biometrics'),
  };
}
