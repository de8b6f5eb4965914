import type { Context } from '../../context.ts';
import type { PushFailure } from '../../gateways/push/push-gateway.ts';
import { buildMessages } from './build-messages.ts';
import { deleteNotifications, leaseNotifications, type Notification, storeTicketIds } from './outbox.ts';

async function handleFailure(
  { database, logger }: Context,
  notification: Notification,
  failure: PushFailure,
): Promise<void> {
  const errorCode = failure.details?.error;
  if (errorCode === 'DeviceNotRegistered') {
    await database.deleteFrom('pushTokens').where('token', '=', notification.token).execute();
  } else {
    logger.warn({ errorCode, notificationId: notification.id }, 'the push service did not deliver a notification');
  }
}

/** Sends the due notifications. One that the push service does not accept stays in the outbox for a retry. */
export async function sendNotifications(context: Context): Promise<void> {
  for await (const notifications of leaseNotifications(context, 'unsent')) {
    const tickets = await context.gateways.push.sendMessages(await buildMessages(context.database, notifications));
    const ticketIds = new Map<number, string>();
    for (const [index, notification] of notifications.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'ok') {
        ticketIds.set(notification.id, ticket.id);
      } else if (ticket) {
        await handleFailure(context, notification, ticket);
      }
    }
    await storeTicketIds(context, ticketIds);
  }
}

/** Reads the delivery results of sent notifications, which is how Apple and Google report an uninstalled app. */
export async function checkReceipts(context: Context): Promise<void> {
  for await (const notifications of leaseNotifications(context, 'sent')) {
    const receipts = await context.gateways.push.getReceipts(notifications.flatMap(({ ticketId }) => ticketId ?? []));
    for (const notification of notifications) {
      const receipt = receipts[notification.ticketId ?? ''];
      if (receipt?.status === 'error') {
        await handleFailure(context, notification, receipt);
      }
    }
    await deleteNotifications(context.database, notifications);
  }
}
