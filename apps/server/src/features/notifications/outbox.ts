import type { Language } from '@wallet/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { type Selectable, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { MAX_PUSH_BATCH_SIZE } from '../../gateways/push/push-gateway.ts';

/** Longer than a request to the push service, so it also serves as the lease. It doubles with each attempt. */
const FIRST_RETRY_DELAY_SECONDS = 15;
const MAX_ATTEMPT_COUNT = 10;
/** The delay that Expo recommends. */
const RECEIPT_DELAY_MINUTES = 15;

export type Notification = Selectable<Tables['notifications']> & { token: string; language: Language };

/** Notifies each of the user's devices that has a push token. Database triggers enqueue the other types. */
export async function enqueueNotification(
  database: Database,
  userId: string,
  type: 'kycDecision' | 'newSignIn' | 'phoneChange' | 'recoveryRequest',
): Promise<void> {
  await sql`
    insert into notifications (session_id, type) select session_id, ${type} from push_tokens where user_id = ${userId}
  `.execute(database);
}

export async function deleteNotifications(database: Database, notifications: { id: number }[]): Promise<void> {
  if (notifications.length > 0) {
    await sql`delete from notifications where id = any(${notifications.map(({ id }) => id)})`.execute(database);
  }
}

/** Leases the due notifications in batches. Those whose device has signed out, or with no attempt left, are deleted. */
export async function* leaseNotifications(
  { database, clock }: Context,
  stage: 'unsent' | 'sent',
): AsyncGenerator<Notification[]> {
  for (;;) {
    const now = clock.getNow();
    const { rows } = await sql<Notification & { isDeliverable: boolean }>`
      with due as materialized (
        select id from notifications
        where ticket_id ${stage === 'sent' ? sql`is not null` : sql`is null`} and due_at <= ${now}
        order by due_at, id limit ${MAX_PUSH_BATCH_SIZE}
        for update skip locked
      ), leased as (
        update notifications
        set attempt_count = attempt_count + 1,
          due_at = ${now}::timestamptz + make_interval(secs => ${FIRST_RETRY_DELAY_SECONDS} * 2 ^ attempt_count)
        where id in (select id from due)
        returning *
      )
      select leased.*, token, language, token is not null and attempt_count <= ${MAX_ATTEMPT_COUNT} as is_deliverable
      from leased left join push_tokens using (session_id)
      order by id
    `.execute(database);
    if (rows.length === 0) {
      return;
    }
    await deleteNotifications(
      database,
      rows.filter((row) => !row.isDeliverable),
    );
    const notifications = rows.filter((row) => row.isDeliverable);
    if (notifications.length > 0) {
      yield notifications;
    }
  }
}

/** Marks notifications as sent and schedules the check of their receipts. `ticketIds` is keyed by notification id. */
export async function storeTicketIds({ database, clock }: Context, ticketIds: Map<number, string>): Promise<void> {
  await sql`
    update notifications
    set ticket_id = tickets.ticket_id, attempt_count = 0, due_at = ${addMinutes(clock.getNow(), RECEIPT_DELAY_MINUTES)}
    from unnest(${[...ticketIds.keys()]}::bigint[], ${[...ticketIds.values()]}::text[]) as tickets (id, ticket_id)
    where notifications.id = tickets.id
  `.execute(database);
}
