import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      phone text not null unique,
      full_name text,
      kyc_status text not null default 'none' check (kyc_status in ('none', 'pending', 'approved', 'rejected')),
      kyc_rejection_reason text,
      -- Set on approval, so a pending claim does not block the real holder.
      national_id_hash bytea unique,
      pin_hash text,
      -- Consecutive wrong PINs from sessions that have passed the PIN before.
      pin_failure_count integer not null default 0,
      pin_locked_until timestamptz,
      -- The same for sessions that have only passed the sign-in code.
      unlock_failure_count integer not null default 0,
      unlock_locked_until timestamptz,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      token_hash bytea not null unique,
      pin_verifier bytea,
      biometric_token_hash bytea,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table sign_in_codes (
      phone text primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limits (
      key text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
    create index on rate_limits (expires_at);

    create table kyc_submissions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      session_id uuid references sessions on delete set null,
      status text not null check (status in ('draft', 'pending', 'approved', 'rejected')),
      full_name text not null,
      birth_date date not null,
      national_id_hash bytea not null,
      encrypted_national_id bytea not null,
      encrypted_id_photo bytea not null,
      encrypted_selfie bytea not null,
      rejection_reason text,
      submitted_at timestamptz not null,
      decided_at timestamptz
    );
    create index on kyc_submissions (user_id);
    create index on kyc_submissions (session_id);
    create index on kyc_submissions (status, submitted_at) where status in ('draft', 'pending');
    create unique index on kyc_submissions (user_id) where status in ('pending', 'approved');
  `.execute(database);
}
