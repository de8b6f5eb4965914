import type { Terminal, TerminalRequest, TerminalUpdate } from '@wallet/api';
import { MAX_TERMINAL_COUNT, type TerminalStatus } from '@wallet/domain';
import { v7 as generateUuidV7 } from 'uuid';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockBusiness, requireBusiness } from '../businesses/index.ts';
import { expireTerminalCharges } from '../charges/index.ts';

export type TerminalRow = Tables['terminals'];

function queryTerminals(database: Database, businessId: string): Promise<TerminalRow[]> {
  return database
    .selectFrom('terminals')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('status', '<>', 'removed')
    .orderBy('id')
    .execute();
}

/** Returns the owner's terminals, oldest first. */
export async function listTerminals({ database }: Context, session: Session): Promise<Terminal[]> {
  return queryTerminals(database, (await requireBusiness(database, session)).id);
}

export async function createTerminal(
  { database }: Context,
  session: Session,
  { name }: TerminalRequest,
): Promise<Terminal> {
  const { id: businessId } = await requireBusiness(database, session);
  return database.transaction().execute(async (dbTransaction) => {
    await lockBusiness(dbTransaction, businessId);
    if ((await queryTerminals(dbTransaction, businessId)).length >= MAX_TERMINAL_COUNT) {
      throw new ApiError('terminal_limit_exceeded', `businessId=${businessId} has ${MAX_TERMINAL_COUNT} terminals`);
    }
    return dbTransaction
      .insertInto('terminals')
      .values({ id: generateUuidV7(), businessId, name, status: 'unassigned', isAccepted: false })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

function getAssignmentStatus(employeePhone: string | null, isAccepted: boolean): TerminalStatus {
  if (employeePhone === null) {
    return 'unassigned';
  }
  return isAccepted ? 'active' : 'invited';
}

function applyUpdate(terminal: TerminalRow, update: TerminalUpdate): TerminalRow {
  if (update.status === 'removed') {
    return { ...terminal, employeePhone: null, employeeName: null, isAccepted: false, status: 'removed' };
  }
  const { name = terminal.name, employeePhone = terminal.employeePhone } = update;
  // The name, the acceptance and the suspension belong to one employee, and do not carry over to the next.
  const isSameEmployee = employeePhone === terminal.employeePhone;
  const { employeeName = isSameEmployee ? terminal.employeeName : null } = update;
  const isAccepted = isSameEmployee && terminal.isAccepted;
  const isSuspended = update.status ? update.status === 'suspended' : isSameEmployee && terminal.status === 'suspended';
  const status = isSuspended ? 'suspended' : getAssignmentStatus(employeePhone, isAccepted);
  return { ...terminal, name, employeePhone, employeeName, isAccepted, status };
}

interface TerminalChange {
  terminal: TerminalRow;
  /** For `cancelNodeInvoices`, after the commit. */
  paymentHashes: string[];
}

/** Applies `update` to a locked terminal. Unless the terminal stays active, its open charges expire. */
export async function changeTerminal(
  dbTransaction: DbTransaction,
  lockedTerminal: TerminalRow,
  update: TerminalUpdate,
): Promise<TerminalChange> {
  const terminal = applyUpdate(lockedTerminal, update);
  await dbTransaction.updateTable('terminals').set(terminal).where('id', '=', terminal.id).execute();
  const paymentHashes = terminal.status === 'active' ? [] : await expireTerminalCharges(dbTransaction, terminal);
  return { terminal, paymentHashes };
}
