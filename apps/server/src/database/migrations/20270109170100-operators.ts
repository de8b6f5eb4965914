import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table operators (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      full_name text not null,
      role text not null check (role in ('supportOperator', 'treasuryOperator', 'administrator')),
      status text not null check (status in ('invited', 'active', 'deactivated')),
      -- The administrator who could have activated this account, until a second one confirms its holder.
      sponsor_id uuid references operators,
      password_hash text,
      encrypted_totp_secret bytea,
      -- The time step of the last accepted code. Only a later step is accepted.
      last_totp_step bigint not null default 0,
      activation_token_hash bytea unique,
      activation_expires_at timestamptz,
      failure_count integer not null default 0,
      locked_until timestamptz,
      last_sign_in_at timestamptz,
      created_at timestamptz not null,
      check ((status = 'active') = (password_hash is not null and encrypted_totp_secret is not null))
    );

    create table operator_sessions (
      id uuid primary key default gen_random_uuid(),
      operator_id uuid not null references operators,
      token_hash bytea not null unique,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on operator_sessions (operator_id);

    create table audit_events (
      id uuid primary key default gen_random_uuid(),
      -- Orders rows with equal created_at.
      sequence_number bigint generated always as identity,
      action text not null,
      operator_id uuid references operators,
      ip_address text,
      target_id text,
      details jsonb not null,
      created_at timestamptz not null
    );
    create index on audit_events (created_at, sequence_number);
    create index on audit_events (operator_id, created_at, sequence_number);
    create index on audit_events (action, created_at, sequence_number);
    create index on audit_events (operator_id, action, created_at, sequence_number);
    create index on audit_events (lower(target_id), created_at, sequence_number);
    create trigger audit_events_append_only before update or delete or truncate on audit_events
      for each statement execute function reject_modification();
  `.execute(database);
}
