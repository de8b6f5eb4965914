import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import { normalizeLine, pageQuerySchema } from './common.ts';

export const AUDIT_ACTIONS = [
  'session.signIn',
  'session.signInFailure',
  'session.signOut',
  'operator.invite',
  'operator.activate',
  'operator.confirm',
  'operator.changeRole',
  'operator.changePassword',
  'operator.deactivate',
  'operator.reset',
  'photo.view',
  'kyc.view',
  'kyc.decide',
  'recovery.decide',
  'business.view',
  'business.decide',
  'user.search',
  'user.view',
  'user.viewHistory',
  'user.revokeSessions',
  'wallet.freeze',
  'wallet.unfreeze',
  'deletion.erase',
  'deletion.cancel',
  'deletion.returnBalance',
  'resolution.propose',
  'resolution.approve',
  'resolution.reject',
  'atmReport.close',
  'atm.create',
  'atm.update',
  'atm.import',
  'atm.issueCredential',
  'atm.revokeCredential',
  'rate.setPrice',
  'rate.confirmStep',
  'treasury.fund',
  'invoice.credit',
  'reconciliation.run',
  'reconciliation.correct',
  'feature.pause',
  'feature.pauseAfterRestore',
  'feature.resume',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const auditEventSchema = z.object({
  id: idSchema,
  action: z.enum(AUDIT_ACTIONS),
  operatorId: idSchema.nullable().describe('Null for a command on the server, or a sign-in with an unknown email'),
  operatorName: z.string().nullable(),
  operatorEmail: z.string().nullable(),
  ipAddress: z.string().nullable(),
  targetId: z.string().nullable().describe('The affected user, operator, transaction, ATM or feature'),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  createdAt: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  operatorId: idSchema.optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
  targetId: z.string().max(100).overwrite(normalizeLine).optional().describe('Case is ignored'),
  from: timestampSchema.optional().describe('Created at or after'),
  to: timestampSchema.optional().describe('Created before'),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

/** For the role `administrator`. */
export interface AuditClient {
  /** Newest first. */
  listAuditEvents: (query?: AuditQuery) => Promise<Page<AuditEvent>>;
}

export function createAuditClient(sendRequest: SendRequest): AuditClient {
  return { listAuditEvents: (query) => sendRequest('GET', '/audit-events', { query }) };
}
