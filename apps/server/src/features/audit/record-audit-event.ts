import type { AuditAction, AuditEvent } from '@wallet/api/console';
import type { Database } from '../../database/create-database.ts';

type DetailValue = AuditEvent['details'][string];

/** An `OperatorSession` is an actor. */
export interface Actor {
  operatorId: string | null;
  ipAddress: string | null;
}

/** Whoever runs a command on the server. */
export const COMMAND_ACTOR: Actor = { operatorId: null, ipAddress: null };

export interface NewAuditEvent {
  action: AuditAction;
  /** The affected user, operator, transaction, ATM or feature. */
  targetId: string | null;
  details?: Record<string, DetailValue | undefined>;
  createdAt: Date;
}

/** Matches a DUI or a NIT, with or without separators, unless it is part of a longer identifier. */
const IDENTITY_NUMBER_PATTERN = /(?<![\w-])(\d{4}[- ]?\d{6}[- ]?\d{3}[- ]?\d|\d{8}[- ]?\d)(?!-?\w)/g;

/** The log can never be erased, so it must not keep a national ID that an operator typed into a reason. */
function redactValue(value: DetailValue): DetailValue {
  return typeof value === 'string' ? value.replace(IDENTITY_NUMBER_PATTERN, '[ID]') : value;
}

/** Appends to the audit log. Pass the database transaction of the action, so that both commit or neither does. */
export async function recordAuditEvent(
  database: Database,
  { operatorId, ipAddress }: Actor,
  { details = {}, ...event }: NewAuditEvent,
): Promise<void> {
  const entries = Object.entries(details).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, redactValue(value)] as const],
  );
  await database
    .insertInto('auditEvents')
    .values({ ...event, operatorId, ipAddress, details: Object.fromEntries(entries) })
    .execute();
}
