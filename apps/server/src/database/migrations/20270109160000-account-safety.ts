import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add column payments_blocked_until timestamptz,
      add column deletion_requested_at timestamptz,
      add column erased_at timestamptz,
      -- When the identity records that outlive the erasure were deleted too.
      add column purged_at timestamptz;
    create index on users (deletion_requested_at) where deletion_requested_at is not null;
    create index on users (erased_at) where erased_at is not null and purged_at is null;
    create index wallets_by_user on wallets (user_id);

    alter table sessions
      add column device_name text,
      add column last_unlocked_at timestamptz;
    update sessions set last_unlocked_at = created_at where pin_verifier is not null;

    alter table kyc_submissions
      alter column encrypted_id_photo drop not null,
      alter column encrypted_selfie drop not null;

    create table recoveries (
      id uuid primary key default gen_random_uuid(),
      session_id uuid unique references sessions on delete set null,
      -- The account to recover. Null if no account has the claimed national ID.
      user_id uuid references users,
      type text not null check (type in ('forgotPin', 'lostPhone')),
      status text not null check (status in ('pending', 'approved', 'rejected', 'completed')),
      encrypted_id_photo bytea,
      encrypted_selfie bytea not null,
      rejection_reason text,
      submitted_at timestamptz not null,
      decided_at timestamptz
    );
    create index on recoveries (user_id);
    create index on recoveries (status, submitted_at) where status <> 'completed';
  `.execute(database);
}
