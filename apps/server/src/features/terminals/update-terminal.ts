import type { Terminal, TerminalUpdate } from '@wallet/api';
import type { Language } from '@wallet/domain';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { type BusinessRow, findBusiness, getDisplayName } from '../businesses/index.ts';
import { cancelNodeInvoices } from '../charges/index.ts';
import { changeTerminal } from './terminals.ts';

const BUSINESS_INVITE_LIMIT: RateLimit = { name: 'inviteByBusiness', maxRequestCount: 100, windowSeconds: 86_400 };
const EMPLOYEE_INVITE_LIMIT: RateLimit = { name: 'inviteByEmployee', maxRequestCount: 10, windowSeconds: 86_400 };

const INVITE_TEMPLATES: Record<Language, (businessName: string) => string> = {
  en: (businessName) =>
    `"${businessName}" invited you to take payments as a cashier. Open Bitcoin Dollar Wallet and sign in with this number.`,
  es: (businessName) =>
    `"${businessName}" te invitó a cobrar en su caja. Abre Bitcoin Dollar Wallet e inicia sesión con este número.`,
};

interface UpdateTerminalInput {
  terminalId: string;
  update: TerminalUpdate;
  /** The language of the invite. */
  language: Language;
}

async function sendInvite(context: Context, business: BusinessRow, phone: string, language: Language): Promise<void> {
  try {
    await enforceRateLimit(context, BUSINESS_INVITE_LIMIT, business.id);
    await enforceRateLimit(context, EMPLOYEE_INVITE_LIMIT, `${business.id}:${phone}`);
    // The owner chooses the name, so it must not form a link in a message from the national sender.
    const name = getDisplayName(business).replace(/([.:。．])(?=[^\s,])/g, '$1 ');
    await context.gateways.sms.sendMessage({ phone, text: INVITE_TEMPLATES[language](name) });
  } catch (error) {
    context.logger.warn({ err: error, businessId: business.id }, 'an invite was not sent');
    throw new ApiError('invite_not_sent', 'a rate limit or the SMS gateway refused the invite');
  }
}

/** Renames, assigns, suspends, reactivates or removes a terminal. The change is kept even if its invite fails. */
export async function updateTerminal(
  context: Context,
  session: Session,
  { terminalId, update, language }: UpdateTerminalInput,
): Promise<Terminal> {
  const notFoundError = new ApiError('not_found', `userId=${session.userId} has no terminalId=${terminalId}`);
  const business = await findBusiness(context.database, session);
  if (!business) {
    throw notFoundError;
  }

  const { terminal, paymentHashes } = await context.database.transaction().execute(async (dbTransaction) => {
    const lockedTerminal = await dbTransaction
      .selectFrom('terminals')
      .selectAll()
      .where('id', '=', terminalId)
      .where('businessId', '=', business.id)
      .where('status', '<>', 'removed')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFoundError);
    return changeTerminal(dbTransaction, lockedTerminal, update);
  });

  await cancelNodeInvoices(context, paymentHashes);
  if (update.employeePhone && terminal.status === 'invited') {
    await sendInvite(context, business, update.employeePhone, language);
  }
  return terminal;
}
