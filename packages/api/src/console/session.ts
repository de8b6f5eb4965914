import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../console-limits.ts';
import { failWith, timestampSchema } from '../schemas/common.ts';
import { operatorEmailSchema, operatorSchema } from './operators.ts';

export const OPERATOR_IDLE_TIMEOUT_MINUTES = 15;

const passwordSchema = z.string().normalize('NFKC').max(MAX_PASSWORD_LENGTH, failWith('invalid_password'));
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, failWith('invalid_password'));

/** Authenticator apps show a code in two groups. */
const totpCodeSchema = z
  .string(failWith('invalid_totp_code'))
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, failWith('invalid_totp_code'));

export const operatorSignInSchema = z.object({
  email: operatorEmailSchema,
  password: passwordSchema,
  totpCode: totpCodeSchema,
});
export type OperatorSignIn = z.infer<typeof operatorSignInSchema>;

export const consoleSessionSchema = z.object({
  operator: operatorSchema,
  expiresAt: timestampSchema.describe('Every request except a GET postpones it, up to 8 hours after the sign-in'),
});
export type ConsoleSession = z.infer<typeof consoleSessionSchema>;

export const newConsoleSessionSchema = consoleSessionSchema.extend({ token: z.string() });
export type NewConsoleSession = z.infer<typeof newConsoleSessionSchema>;

export const passwordChangeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const activationStartSchema = z.object({ activationToken: z.string().trim().max(200) });
export type ActivationStart = z.infer<typeof activationStartSchema>;

export const activationSchema = operatorSchema.pick({ email: true, fullName: true, role: true }).extend({
  totpSecret: z.string().regex(/^[A-Z2-7]{32}$/),
  totpUri: z.string().describe('For a QR code that an authenticator app scans'),
});
export type Activation = z.infer<typeof activationSchema>;

export const activationRequestSchema = activationStartSchema.extend({
  password: newPasswordSchema,
  totpSecret: activationSchema.shape.totpSecret,
  totpCode: totpCodeSchema,
});
export type ActivationRequest = z.infer<typeof activationRequestSchema>;

export interface SessionClient {
  signIn: (body: OperatorSignIn) => Promise<NewConsoleSession>;
  getSession: () => Promise<ConsoleSession>;
  /** Reports that the operator is present. Reads do not, because pages poll. */
  renewSession: () => Promise<ConsoleSession>;
  signOut: () => Promise<void>;
  changePassword: (body: PasswordChange) => Promise<void>;
  /** Returns another TOTP secret each time and stores none, so whoever saw the token earlier learns nothing. */
  startActivation: (body: ActivationStart) => Promise<Activation>;
  completeActivation: (body: ActivationRequest) => Promise<NewConsoleSession>;
}

export function createSessionClient(sendRequest: SendRequest): SessionClient {
  return {
    signIn: (body) => sendRequest('POST', '/session', { body }),
    getSession: () => sendRequest('GET', '/session'),
    renewSession: () => sendRequest('POST', '/session/renew'),
    signOut: () => sendRequest('DELETE', '/session'),
    changePassword: (body) => sendRequest('PUT', '/password', { body }),
    startActivation: (body) => sendRequest('POST', '/activation/start', { body }),
    completeActivation: (body) => sendRequest('POST', '/activation/complete', { body }),
  };
}
