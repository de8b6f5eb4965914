import type {
  BiometricEnrollment,
  NewSession,
  PinRequest,
  SessionStatus,
  SignInCodeRequest,
  VerifyCodeRequest,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface AuthClient {
  requestSignInCode: (body: SignInCodeRequest) => Promise<void>;
  verifySignInCode: (body: VerifyCodeRequest) => Promise<NewSession>;
  getSessionStatus: () => Promise<SessionStatus>;
  revokeSession: () => Promise<void>;
  setPin: (body: PinRequest) => Promise<void>;
  unlockSession: (body: PinRequest) => Promise<void>;
  enableBiometrics: (body: PinRequest) => Promise<BiometricEnrollment>;
  disableBiometrics: () => Promise<void>;
}

export function createAuthClient(sendRequest: SendRequest): AuthClient {
  return {
    requestSignInCode: (body) => sendRequest('POST', '/auth/code', { body }),
    verifySignInCode: (body) => sendRequest('POST', '/auth/verify', { body }),
    getSessionStatus: () => sendRequest('GET', '/auth/session'),
    revokeSession: () => sendRequest('DELETE', '/auth/session'),
    setPin: (body) => sendRequest('POST', '/auth/pin', { body }),
    unlockSession: (body) => sendRequest('POST', '/auth/unlock', { body }),
    enableBiometrics: (body) => sendRequest('POST', '/auth/biometrics', { body }),
    disableBiometrics: () => sendRequest('DELETE', '/auth/biometrics'),
  };
}
