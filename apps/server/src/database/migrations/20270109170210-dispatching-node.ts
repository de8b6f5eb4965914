import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The node that received the request. Only its records can settle or refund the payment.
    alter table lightning_payments add column node_public_key text;

    -- A send rounds up its amount and its fee, so the node keeps up to two fractions of a sat.
    alter table rounding_entries drop constraint rounding_entries_pkey;
    alter table rounding_entries
      alter column invoice_id drop not null,
      add unique (invoice_id),
      add column transaction_id uuid unique references transactions,
      add check ((invoice_id is null) <> (transaction_id is null)),
      drop constraint rounding_entries_amount_msat_check,
      add constraint rounding_entries_amount_msat_check check (amount_msat between 1 and 1998);
  `.execute(database);
}
