import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_tokens (
      token text primary key,
      session_id uuid not null unique references sessions on delete cascade,
      user_id uuid not null references users,
      language text not null
    );
    create index on push_tokens (user_id);

    -- The outbox. It has no foreign key, so that a concurrent sign-out cannot fail the payment that adds a row.
    create table notifications (
      id bigint generated always as identity primary key,
      session_id uuid not null,
      type text not null,
      -- The transaction or terminal.
      item_id uuid,
      -- Set once the push service has accepted the message. The row then waits for its receipt.
      ticket_id text,
      attempt_count integer not null default 0,
      due_at timestamptz not null default 'epoch'
    );
    create index notifications_unsent on notifications (due_at, id) where ticket_id is null;
    create index notifications_sent on notifications (due_at, id) where ticket_id is not null;
    -- Repeating an invite notifies again only after the first one's receipt.
    create unique index on notifications (session_id, item_id) where type = 'terminalInvite';

    -- Triggers cover every rail and add no round trip to a payment.
    create function enqueue_transaction_notification() returns trigger language plpgsql as $$
    begin
      insert into notifications (session_id, type, item_id)
      select session_id, 'transaction', new.id from push_tokens
      where user_id = (select user_id from wallets where id = new.wallet_id);
      return null;
    end $$;

    create trigger transactions_received after insert on transactions for each row
    when (new.status = 'completed' and new.type in ('receive', 'bankIn', 'atmIn', 'charge', 'refundIn'))
    execute function enqueue_transaction_notification();

    -- A payment that settles in the instant of its creation was never pending to its user.
    create trigger transactions_finished after update of status on transactions for each row
    when (old.status <> new.status and new.status in ('completed', 'failed', 'expired') and new.updated_at > new.created_at)
    execute function enqueue_transaction_notification();

    create function enqueue_invite_notification() returns trigger language plpgsql as $$
    begin
      insert into notifications (session_id, type, item_id)
      select session_id, 'terminalInvite', new.id from push_tokens
      where user_id = (select id from users where phone = new.employee_phone)
      on conflict do nothing;
      return null;
    end $$;

    create trigger terminals_invited after update on terminals for each row
    when (new.status = 'invited' and (old.status <> 'invited' or old.employee_phone <> new.employee_phone))
    execute function enqueue_invite_notification();
  `.execute(database);
}
