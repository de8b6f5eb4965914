import { type Session, setCashierMode } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { selectAssignedTerminals } from '../businesses/index.ts';
import { activateTerminal } from './assignments.ts';

/** Makes `session` a cashier session at the terminal, and accepts its invite. */
export function openTerminal({ database }: Context, session: Session, terminalId: string): Promise<void> {
  return database.transaction().execute(async (dbTransaction) => {
    await activateTerminal(dbTransaction, session, terminalId);
    await setCashierMode(dbTransaction, session, { isCashier: true, terminalId });
  });
}

/** Makes a cashier session an ordinary one, which needs the PIN or the sign-up. */
export function openOwnWallet({ database }: Context, session: Session): Promise<void> {
  return setCashierMode(database, session, { isCashier: false, terminalId: null });
}

/** Makes a new session a cashier session if its phone has an invited or active terminal. Of several, none is opened. */
export function startCashierSession({ database }: Context, session: Session): Promise<void> {
  return database.transaction().execute(async (dbTransaction) => {
    const [terminal, ...otherTerminals] = await selectAssignedTerminals(dbTransaction, session)
      .where('status', 'in', ['invited', 'active'])
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (!terminal) {
      return;
    }
    const terminalId = otherTerminals.length === 0 ? terminal.id : null;
    if (terminalId) {
      await activateTerminal(dbTransaction, session, terminalId);
    }
    await setCashierMode(dbTransaction, session, { isCashier: true, terminalId });
  });
}
