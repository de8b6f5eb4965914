import type { Transaction } from '@wallet/api';
import { formatAmount, isIncomingType, type Language } from '@wallet/domain';
import type { Database } from '../../database/create-database.ts';
import type { PushMessage } from '../../gateways/push/push-gateway.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import type { Notification } from './outbox.ts';
import { NOTIFICATION_TEXTS } from './texts.ts';

/** The text passes through third parties and shows on a locked screen, so it has no note, address or bank account. */
function describeTransaction(transaction: Transaction, language: Language): Pick<PushMessage, 'title' | 'body'> {
  const texts = NOTIFICATION_TEXTS[language];
  const amount = formatAmount(transaction.amount, transaction.currency);
  const isCompleted = transaction.status === 'completed';
  if (!isIncomingType(transaction.type)) {
    return isCompleted ? texts.sent(amount) : texts.notSent(amount);
  }
  const sender = transaction.counterpartyUsername ? transaction.counterparty : '';
  return isCompleted ? texts.received(amount, sender) : texts.notReceived(amount);
}

async function isKycApproved(database: Database, sessionId: string): Promise<boolean> {
  const user = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('kycStatus')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return user?.kycStatus === 'approved';
}

function requireItemId({ id, itemId }: Notification): string {
  if (!itemId) {
    throw new Error(`notificationId=${id} has no itemId`);
  }
  return itemId;
}

async function buildContent(database: Database, notification: Notification): Promise<Omit<PushMessage, 'to'>> {
  const { type, language, sessionId } = notification;
  const texts = NOTIFICATION_TEXTS[language];
  switch (type) {
    case 'transaction': {
      const transaction = await requireTransaction(database, requireItemId(notification));
      const data = { type, transactionId: transaction.id, walletId: transaction.walletId };
      return { ...describeTransaction(transaction, language), data };
    }
    case 'terminalInvite':
      return { ...texts.terminalInvite, data: { type, terminalId: requireItemId(notification) } };
    case 'kycDecision':
      return {
        ...((await isKycApproved(database, sessionId)) ? texts.kycApproved : texts.kycRejected),
        data: { type },
      };
    case 'newSignIn':
    case 'phoneChange':
    case 'recoveryRequest':
      return { ...texts[type], data: { type } };
  }
}

/** Builds one message per notification. The reads are sequential, which leaves the connection pool to payments. */
export async function buildMessages(database: Database, notifications: Notification[]): Promise<PushMessage[]> {
  const messages: PushMessage[] = [];
  for (const notification of notifications) {
    messages.push({ to: notification.token, ...(await buildContent(database, notification)) });
  }
  return messages;
}
