import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The taxpayer is copied here, because the business can change its name and tax ID later.
    create table tax_payments (
      id uuid primary key references transactions deferrable initially deferred,
      sequence_number bigint generated always as identity,
      business_id uuid not null references businesses,
      taxpayer_name text not null,
      tax_id_hash bytea not null,
      encrypted_tax_id bytea not null,
      form_number text not null,
      period text not null,
      amount_due_cents bigint not null check (amount_due_cents > 0),
      converted_sats bigint check (converted_sats > 0),
      status text not null check (status in ('pending', 'completed', 'failed'))
    );
    create index on tax_payments (business_id, sequence_number);
    create unique index tax_payments_active_form on tax_payments (tax_id_hash, form_number, period)
      where status <> 'failed';
  `.execute(database);
}
