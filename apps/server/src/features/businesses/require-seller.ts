import type { SelectQueryBuilder } from 'kysely';
import type { Session } from '../../auth/sessions.ts';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import { type BusinessRow, requireBusiness } from './businesses.ts';

export interface Seller {
  business: BusinessRow;
  /** Null for the owner, who needs no terminal. */
  terminal: Tables['terminals'] | null;
}

/** Selects the terminals that are assigned to the phone of the session's user. A removed one can still have it. */
export function selectAssignedTerminals(
  database: Database,
  { userId }: Session,
): SelectQueryBuilder<Tables, 'terminals', Tables['terminals']> {
  return database
    .selectFrom('terminals')
    .selectAll('terminals')
    .where('terminals.status', '<>', 'removed')
    .where('employeePhone', '=', database.selectFrom('users').select('phone').where('users.id', '=', userId));
}

/** Returns the terminal of a cashier's session. It is read on every call and must be active. */
export async function requireActiveTerminal(database: Database, session: Session): Promise<Tables['terminals']> {
  const { terminalId } = session;
  if (!terminalId) {
    throw new ApiError('terminal_not_selected', `sessionId=${session.id} has no terminal`);
  }
  const terminal = await selectAssignedTerminals(database, session).where('id', '=', terminalId).executeTakeFirst();
  if (terminal?.status !== 'active') {
    const code = terminal?.status === 'suspended' ? 'terminal_suspended' : 'terminal_removed';
    throw new ApiError(code, `terminalId=${terminalId} is not active for userId=${session.userId}`);
  }
  return terminal;
}

/** Returns the business for which `session` sells. */
export async function requireSeller(database: Database, session: Session): Promise<Seller> {
  if (session.role !== 'cashier') {
    return { business: await requireBusiness(database, session), terminal: null };
  }
  const terminal = await requireActiveTerminal(database, session);
  const business = await database
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', terminal.businessId)
    .executeTakeFirstOrThrow();
  return { business, terminal };
}
