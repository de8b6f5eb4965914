import { parseFullName } from '@wallet/domain';
import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { buildParsedStringSchema, failWith, idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import type { PageQuery } from './common.ts';

export const OPERATOR_ROLES = ['supportOperator', 'treasuryOperator', 'administrator'] as const;
export type OperatorRole = (typeof OPERATOR_ROLES)[number];

const MAX_EMAIL_LENGTH = 254;

export const operatorEmailSchema = z
  .string(failWith('invalid_email'))
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, failWith('invalid_email'))
  .pipe(z.email(failWith('invalid_email')));

export const operatorRequestSchema = z.object({
  email: operatorEmailSchema,
  fullName: buildParsedStringSchema(parseFullName, 'invalid_full_name'),
  role: z.enum(OPERATOR_ROLES),
});
export type OperatorRequest = z.infer<typeof operatorRequestSchema>;

export const roleChangeSchema = operatorRequestSchema.pick({ role: true });
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const operatorSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  role: z.enum(OPERATOR_ROLES),
  status: z.enum(['invited', 'active', 'deactivated']),
  sponsorName: z
    .string()
    .nullable()
    .describe(
      'The administrator who invited or reset this account, or null once a second one has confirmed it. ' +
        'Accounts with the same sponsor count as one person in a two-operator approval',
    ),
  lockedUntil: timestampSchema.nullable(),
  lastSignInAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Operator = z.infer<typeof operatorSchema>;

export const invitationSchema = z.object({
  operator: operatorSchema,
  activationToken: z.string().describe('Works once, and is shown once'),
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** For the role `administrator`. No method accepts the caller's own id. */
export interface OperatorsClient {
  listOperators: (query?: PageQuery) => Promise<Page<Operator>>;
  inviteOperator: (body: OperatorRequest) => Promise<Invitation>;
  changeOperatorRole: (id: string, body: RoleChange) => Promise<Operator>;
  deactivateOperator: (id: string) => Promise<Operator>;
  /** Erases the password and TOTP secret. It also readmits a deactivated operator and renews an invitation. */
  resetOperator: (id: string) => Promise<Invitation>;
  /** States, as a second administrator, that an active account belongs to the person whom it names. */
  confirmOperator: (id: string) => Promise<Operator>;
}

export function createOperatorsClient(sendRequest: SendRequest): OperatorsClient {
  return {
    listOperators: (query) => sendRequest('GET', '/operators', { query }),
    inviteOperator: (body) => sendRequest('POST', '/operators', { body }),
    changeOperatorRole: (id, body) => sendRequest('PUT', `/operators/${id}/role`, { body }),
    deactivateOperator: (id) => sendRequest('POST', `/operators/${id}/deactivate`),
    resetOperator: (id) => sendRequest('POST', `/operators/${id}/reset`),
    confirmOperator: (id) => sendRequest('POST', `/operators/${id}/confirm`),
  };
}
