import type { AssignedTerminal, CashierStatus } from '@wallet/api';
import { listPauses } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getDisplayName, selectAssignedTerminals } from '../businesses/index.ts';
import { cancelNodeInvoices } from '../charges/index.ts';
import { changeTerminal, type TerminalRow } from './terminals.ts';

async function listAssignedTerminals(database: Database, session: Session): Promise<AssignedTerminal[]> {
  const rows = await selectAssignedTerminals(database, session)
    .innerJoin('businesses', 'businesses.id', 'terminals.businessId')
    .select(['legalName', 'tradeName', 'settlementCurrency'])
    .orderBy('terminals.id')
    .execute();
  return rows.map((row) => {
    const { id, name, employeeName, status, settlementCurrency } = row;
    return { id, name, employeeName, status, businessName: getDisplayName(row), settlementCurrency };
  });
}

export async function getCashierStatus({ database }: Context, session: Session): Promise<CashierStatus> {
  const terminals = await listAssignedTerminals(database, session);
  const pauses = await listPauses(database);
  const currentTerminal = terminals.find(({ id }) => id === session.terminalId);
  if (currentTerminal?.status === 'active' || currentTerminal?.status === 'suspended') {
    return { access: currentTerminal.status, currentTerminal, terminals, pauses };
  }
  return { access: session.terminalId ? 'removed' : 'unselected', currentTerminal: null, terminals, pauses };
}

function lockAssignedTerminal(
  dbTransaction: DbTransaction,
  session: Session,
  terminalId: string,
): Promise<TerminalRow> {
  return selectAssignedTerminals(dbTransaction, session)
    .where('id', '=', terminalId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('terminal_removed', `terminalId=${terminalId} is not assigned to userId=${session.userId}`),
    );
}

/** Accepts the invite to a terminal. A repeat changes nothing. */
export async function activateTerminal(
  dbTransaction: DbTransaction,
  session: Session,
  terminalId: string,
): Promise<void> {
  const { status } = await lockAssignedTerminal(dbTransaction, session, terminalId);
  if (status === 'suspended') {
    throw new ApiError('terminal_suspended', `terminalId=${terminalId} has status=suspended`);
  }
  await dbTransaction
    .updateTable('terminals')
    .set({ status: 'active', isAccepted: true })
    .where('id', '=', terminalId)
    .execute();
}

export async function acceptInvite(context: Context, session: Session, terminalId: string): Promise<CashierStatus> {
  await context.database.transaction().execute((dbTransaction) => activateTerminal(dbTransaction, session, terminalId));
  return getCashierStatus(context, session);
}

/** Declines an invite or leaves a terminal, which becomes unassigned. */
export async function leaveTerminal(context: Context, session: Session, terminalId: string): Promise<CashierStatus> {
  const { paymentHashes } = await context.database.transaction().execute(async (dbTransaction) => {
    const terminal = await lockAssignedTerminal(dbTransaction, session, terminalId);
    await dbTransaction
      .updateTable('sessions')
      .set({ terminalId: null })
      .where('userId', '=', session.userId)
      .where('terminalId', '=', terminalId)
      .execute();
    return changeTerminal(dbTransaction, terminal, { employeePhone: null });
  });
  await cancelNodeInvoices(context, paymentHashes);
  return getCashierStatus(context, session.terminalId === terminalId ? { ...session, terminalId: null } : session);
}
