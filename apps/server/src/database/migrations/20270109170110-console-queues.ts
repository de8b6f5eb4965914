import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index on kyc_submissions (national_id_hash);
    create index kyc_submissions_queue on kyc_submissions (submitted_at, id) where status = 'pending';
    create index recoveries_queue on recoveries (submitted_at, id) where status = 'pending';
    create index users_deletion_queue on users (deletion_requested_at, id)
      where deletion_requested_at is not null and erased_at is null;
    create index transactions_pending_queue on transactions (created_at, id) where status = 'pending';

    -- The latest request of a business. A change of its legal name or tax ID deletes the row.
    create table business_verifications (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null unique references businesses,
      status text not null check (status in ('pending', 'approved', 'rejected')),
      encrypted_document_photo bytea not null,
      rejection_reason text,
      submitted_at timestamptz not null
    );
    create index on business_verifications (submitted_at, id) where status = 'pending';

    -- Both are null if a reversal caused the freeze.
    alter table wallet_freezes
      add column operator_id uuid references operators,
      add column reason text;
    create unique index wallet_freezes_by_operator on wallet_freezes (wallet_id) where operator_id is not null;

    alter table refused_atm_reports
      add column id uuid not null unique default gen_random_uuid(),
      -- When an operator took the report off the queue.
      add column closed_at timestamptz;
    create index refused_atm_reports_queue on refused_atm_reports (received_at, id)
      where closed_at is null and (usd_cents > 0 or error_code <> 'not_found');

    create table manual_resolutions (
      id uuid primary key default gen_random_uuid(),
      transaction_id uuid not null references transactions,
      -- Set if the resolution corrects a closed cash code to the amount of this report.
      refused_report_id uuid references refused_atm_reports (id),
      action text not null check (action in ('settle', 'release')),
      usd_cents bigint check (usd_cents > 0),
      preimage text,
      reason text not null,
      status text not null check (status in ('proposed', 'approved', 'rejected')),
      proposer_id uuid not null references operators,
      proposer_sponsor_id uuid references operators,
      proposed_at timestamptz not null,
      decider_id uuid references operators,
      decided_at timestamptz,
      check ((status = 'proposed') = (decider_id is null)),
      check (status <> 'approved' or decider_id <> proposer_id)
    );
    create index on manual_resolutions (transaction_id);
    create unique index manual_resolutions_proposed on manual_resolutions (transaction_id) where status = 'proposed';
  `.execute(database);
}
