import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Checks each insert statement, so the postings of an entry must be inserted together.
    create function reject_unbalanced_postings() returns trigger language plpgsql as $$
    begin
      if exists (select from new_postings group by entry_id, currency having sum(amount) <> 0) then
        raise check_violation using message = 'the postings of a journal entry must sum to zero per currency';
      end if;
      return null;
    end $$;

    create trigger postings_balanced after insert on postings
      referencing new table as new_postings
      for each statement execute function reject_unbalanced_postings();

    create function reject_modification() returns trigger language plpgsql as $$
    begin
      raise restrict_violation using message = format('table %s is append-only', tg_table_name);
    end $$;

    create trigger journal_entries_append_only before update or delete or truncate on journal_entries
      for each statement execute function reject_modification();
    create trigger postings_append_only before update or delete or truncate on postings
      for each statement execute function reject_modification();
    create trigger idempotency_records_append_only before update or delete or truncate on idempotency_records
      for each statement execute function reject_modification();
  `.execute(database);
}
