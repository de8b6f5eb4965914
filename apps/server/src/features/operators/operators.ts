import type { Page } from '@wallet/api';
import type { Operator, PageQuery } from '@wallet/api/console';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';

export type OperatorRow = Selectable<Tables['operators']>;
type SponsoredOperatorRow = OperatorRow & Pick<Operator, 'sponsorName'>;

function selectOperators(database: Database): SelectQueryBuilder<Tables, 'operators', SponsoredOperatorRow> {
  return database
    .selectFrom('operators')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('operators as sponsors')
        .select('sponsors.fullName')
        .whereRef('sponsors.id', '=', 'operators.sponsorId')
        .as('sponsorName'),
    );
}

function toOperator(row: SponsoredOperatorRow, now: Date): Operator {
  const { id, email, fullName, role, status, sponsorName, lockedUntil } = row;
  return {
    id,
    email,
    fullName,
    role,
    status,
    sponsorName,
    lockedUntil: lockedUntil && lockedUntil > now ? lockedUntil.toISOString() : null,
    lastSignInAt: row.lastSignInAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function loadOperator(database: Database, id: string, now: Date): Promise<Operator> {
  return toOperator(await selectOperators(database).where('id', '=', id).executeTakeFirstOrThrow(), now);
}

export async function listOperators(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  now: Date,
): Promise<Page<Operator>> {
  const rows = await selectOperators(database)
    .where(buildCursorCondition('operators', 'email', cursor))
    .orderBy('email')
    .limit(limit + 1)
    .execute();
  const operators = rows.map((row) => toOperator(row, now));
  return buildPage(operators, limit);
}
