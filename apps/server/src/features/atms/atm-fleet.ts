import type { AtmSite, Page } from '@wallet/api';
import type { FleetAtm, PageQuery } from '@wallet/api/console';
import { normalizeForSearch } from '@wallet/domain';
import { sql } from 'kysely';
import { issueAtmCredential, revokeAtmCredential } from '../../auth/atm-credentials.ts';
import type { Context } from '../../context.ts';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { type Actor, executeAudited, recordAuditEvent } from '../audit/index.ts';
import { type AtmRow, insertAtm, toAtm } from './atms.ts';

type FleetContext = Pick<Context, 'database' | 'clock'>;

function toFleetAtm(row: AtmRow, now: Date): FleetAtm {
  const lastHeartbeatAt = row.lastHeartbeatAt?.toISOString() ?? null;
  return { ...toAtm(row, now), hasCredential: row.credentialHash !== null, lastHeartbeatAt };
}

export async function listFleetAtms(
  { database, clock }: FleetContext,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<FleetAtm>> {
  const rows = await database
    .selectFrom('atms')
    .selectAll()
    .where(buildCursorCondition('atms', 'name', cursor))
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const atms = rows.map((row) => toFleetAtm(row, clock.getNow()));
  return buildPage(atms, limit);
}

export async function getFleetAtm(database: Database, id: string, now: Date): Promise<FleetAtm> {
  const row = await database
    .selectFrom('atms')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `atmId=${id} does not exist`));
  return toFleetAtm(row, now);
}

/** Groups the machines by `normalizeForSearch` of their name, which is how an import identifies one. */
export async function loadAtmsByName(database: Database): Promise<Map<string, AtmRow[]>> {
  return Map.groupBy(await database.selectFrom('atms').selectAll().execute(), ({ name }) => normalizeForSearch(name));
}

/** Serializes the transactions that add or rename machines. */
export async function lockAtmNames(dbTransaction: DbTransaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('atmNames'))`.execute(dbTransaction);
}

async function assertNameAvailable(dbTransaction: DbTransaction, name: string, atmId?: string): Promise<void> {
  await lockAtmNames(dbTransaction);
  const matches = (await loadAtmsByName(dbTransaction)).get(normalizeForSearch(name));
  if (matches && !matches.some(({ id }) => id === atmId)) {
    throw new ApiError('atm_name_taken', `another ATM has name=${name}`, { field: 'name' });
  }
}

export function addAtm({ database, clock }: FleetContext, actor: Actor, site: AtmSite): Promise<FleetAtm> {
  return database.transaction().execute(async (dbTransaction) => {
    await assertNameAvailable(dbTransaction, site.name);
    const id = await insertAtm(dbTransaction, site);
    const createdAt = clock.getNow();
    await recordAuditEvent(dbTransaction, actor, { action: 'atm.create', targetId: id, details: site, createdAt });
    return getFleetAtm(dbTransaction, id, createdAt);
  });
}

export function updateAtm(context: FleetContext, actor: Actor, id: string, site: AtmSite): Promise<FleetAtm> {
  return executeAudited(
    context,
    actor,
    { action: 'atm.update', targetId: id, details: site },
    async (dbTransaction) => {
      await assertNameAvailable(dbTransaction, site.name, id);
      await dbTransaction.updateTable('atms').set(site).where('id', '=', id).execute();
      return getFleetAtm(dbTransaction, id, context.clock.getNow());
    },
  );
}

export function issueCredential(context: FleetContext, actor: Actor, id: string): Promise<string> {
  return executeAudited(context, actor, { action: 'atm.issueCredential', targetId: id }, (dbTransaction) =>
    issueAtmCredential(dbTransaction, id),
  );
}

export function revokeCredential(context: FleetContext, actor: Actor, id: string): Promise<void> {
  return executeAudited(context, actor, { action: 'atm.revokeCredential', targetId: id }, (dbTransaction) =>
    revokeAtmCredential(dbTransaction, id),
  );
}
