import { LANGUAGES } from '@wallet/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

/** One session of the user. */
export const deviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable().describe('The deviceName of its sign-in'),
  isCurrent: z.boolean(),
  signedInAt: timestampSchema,
  lastUnlockedAt: timestampSchema.nullable().describe('Null if it has passed only the sign-in code'),
});
export type Device = z.infer<typeof deviceSchema>;

export const pushRegistrationSchema = z.object({
  pushToken: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/),
  language: z.enum(LANGUAGES).describe('The language of the notifications to this device'),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** The `data` of a push notification, which names the item that a tap opens. */
export type NotificationData =
  | { type: 'transaction'; transactionId: string; walletId: string }
  | { type: 'terminalInvite'; terminalId: string }
  | { type: 'kycDecision' }
  | { type: 'newSignIn' }
  | { type: 'phoneChange' }
  | { type: 'recoveryRequest' };
