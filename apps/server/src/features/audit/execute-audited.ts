import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { type Actor, type NewAuditEvent, recordAuditEvent } from './record-audit-event.ts';

/** Runs `executeAction` and records `event` in one database transaction. */
export function executeAudited<Result>(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  actor: Actor,
  event: Omit<NewAuditEvent, 'createdAt'>,
  executeAction: (dbTransaction: DbTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (dbTransaction) => {
    const result = await executeAction(dbTransaction);
    await recordAuditEvent(dbTransaction, actor, { ...event, createdAt: clock.getNow() });
    return result;
  });
}

/** Records a read of personal data. Await it before the data leaves the server. */
export function recordRead(
  { database, clock }: Context,
  actor: Actor,
  event: Omit<NewAuditEvent, 'createdAt'>,
): Promise<void> {
  return recordAuditEvent(database, actor, { ...event, createdAt: clock.getNow() });
}
