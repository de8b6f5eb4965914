import { type Kysely, sql } from 'kysely';

// Triggers copy each movement of a clearing account into a small table, which reconciliation consumes. A cursor over
// the postings would skip any that commit after one with a higher id.

async function createNodeMovements(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The sums of these columns are the lifetime totals of node:BTC and of the rounding account.
    create table node_movements (
      received_sats bigint not null default 0,
      sent_sats bigint not null default 0,
      rounding_msat bigint not null default 0
    );

    create function copy_node_posting() returns trigger language plpgsql as $$
    begin
      insert into node_movements (received_sats, sent_sats) values (greatest(-new.amount, 0), greatest(new.amount, 0));
      return null;
    end $$;
    create trigger postings_of_node after insert on postings
      for each row when (new.account_id = 'node:BTC') execute function copy_node_posting();

    create function copy_rounding_entry() returns trigger language plpgsql as $$
    begin
      insert into node_movements (rounding_msat) values (new.amount_msat);
      return null;
    end $$;
    create trigger rounding_of_node after insert on rounding_entries
      for each row execute function copy_rounding_entry();

    insert into node_movements
    select coalesce(sum(greatest(-amount, 0)), 0), coalesce(sum(greatest(amount, 0)), 0),
      (select coalesce(sum(amount_msat), 0) from rounding_entries)
    from postings where account_id = 'node:BTC';
  `.execute(database);
}

async function createDollarMovements(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table reconciliation_sources (
      source text primary key,
      -- The sum of the movements that were matched and deleted.
      matched_cents bigint not null default 0,
      -- The last imported entry of the bank's statement, and the balance after it.
      statement_entry_id text,
      statement_balance_cents bigint not null default 0
    );
    insert into reconciliation_sources (source) values ('node'), ('bank'), ('atm');

    -- Each row is one side's record. Positive amounts arrive at the source.
    create table unmatched_movements (
      source text not null,
      reference text not null,
      -- Null unless the movement is a user's transfer.
      transaction_id uuid,
      ledger_cents bigint not null default 0,
      source_cents bigint not null default 0,
      description text,
      occurred_at timestamptz not null,
      -- When a reconciliation first saw the row.
      seen_position bigint
    );

    create function add_ledger_movement(posting postings) returns void language sql as $$
      insert into unmatched_movements (source, reference, transaction_id, ledger_cents, occurred_at)
      select split_part(posting.account_id, ':', 1), operation_id,
        case when kind not in ('treasuryFunding', 'treasuryTrade', 'correction') then operation_id end,
        -posting.amount, created_at
      from journal_entries where id = posting.entry_id
    $$;
    create function copy_dollar_posting() returns trigger language plpgsql as $$
    begin
      perform add_ledger_movement(new);
      return null;
    end $$;
    create trigger postings_of_bank_and_atms after insert on postings
      for each row when (new.account_id in ('bank:USD', 'atm:USD')) execute function copy_dollar_posting();

    create function add_reported_movement(code cash_codes, usd_cents bigint) returns void language sql as $$
      insert into unmatched_movements (source, reference, transaction_id, source_cents, occurred_at)
      values ('atm', code.id, code.id, case code.type when 'deposit' then usd_cents else -usd_cents end, code.claimed_at)
    $$;
    create function copy_atm_report() returns trigger language plpgsql as $$
    begin
      perform add_reported_movement(new, new.reported_cents - coalesce(old.reported_cents, 0));
      return null;
    end $$;
    create trigger reports_of_atms after update of reported_cents on cash_codes
      for each row when (new.reported_cents <> coalesce(old.reported_cents, 0)) execute function copy_atm_report();

    select count(add_ledger_movement(postings)) from postings where account_id in ('bank:USD', 'atm:USD');
    select count(add_reported_movement(cash_codes, reported_cents)) from cash_codes where reported_cents > 0;
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createNodeMovements(database);
  await createDollarMovements(database);
}
