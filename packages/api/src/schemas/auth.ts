import { normalizeInput, parsePhone, PIN_LENGTH } from '@wallet/domain';
import { z } from 'zod';
import { buildParsedStringSchema, failWith, idSchema } from './common.ts';

const MAX_DEVICE_NAME_LENGTH = 60;

export const signInCodeSchema = z.string().overwrite((code) => normalizeInput(code).replace(/[ -]/g, ''));
export const phoneSchema = buildParsedStringSchema(parsePhone, 'invalid_phone');
export const pinSchema = z.string(failWith('invalid_pin')).length(PIN_LENGTH).regex(/^\d+$/);

export const signInCodeRequestSchema = z.object({ phone: phoneSchema });
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;

export const verifyCodeRequestSchema = z.object({
  phone: phoneSchema,
  code: signInCodeSchema,
  deviceName: z
    .string()
    .overwrite((name) => normalizeInput(name.replace(/\p{Cc}/gu, ' ')).slice(0, MAX_DEVICE_NAME_LENGTH))
    .optional()
    .describe('Shown in the list of devices, such as “Pixel 8”'),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const sessionStatusSchema = z.object({
  userId: idSchema,
  role: z.enum(['user', 'cashier']),
  nextStep: z
    .enum(['identity', 'setPin', 'unlock', 'home'])
    .describe(
      'The first incomplete step on the way to the user’s own wallet. A cashier skips it until opening that wallet',
    ),
});
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

export const newSessionSchema = sessionStatusSchema.extend({ token: z.string() });
export type NewSession = z.infer<typeof newSessionSchema>;

export const terminalSelectionSchema = z.object({ terminalId: idSchema });
export type TerminalSelection = z.infer<typeof terminalSelectionSchema>;

export const pinRequestSchema = z.object({ pin: pinSchema });
export type PinRequest = z.infer<typeof pinRequestSchema>;

export const pinChangeSchema = z.object({ currentPin: pinSchema, newPin: pinSchema });
export type PinChange = z.infer<typeof pinChangeSchema>;

export const biometricEnrollmentSchema = z.object({ biometricToken: z.string() });
export type BiometricEnrollment = z.infer<typeof biometricEnrollmentSchema>;
