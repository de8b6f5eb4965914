import type { Atm, AtmHeartbeat, AtmSite } from '@wallet/api';
import { subMinutes } from 'date-fns/subMinutes';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';

const HEARTBEAT_TIMEOUT_MINUTES = 10;

export type AtmRow = Selectable<Tables['atms']>;

export function toAtm({ id, name, address, lat, lng, hours, cashAvailable, lastHeartbeatAt }: AtmRow, now: Date): Atm {
  const isInService = lastHeartbeatAt !== null && lastHeartbeatAt > subMinutes(now, HEARTBEAT_TIMEOUT_MINUTES);
  return { id, name, address, lat, lng, hours, isInService, cashAvailable: isInService && cashAvailable };
}

/** Registers a machine and returns its id. Users see it once it has a credential. */
export async function insertAtm(database: Database, site: AtmSite): Promise<string> {
  const { id } = await database.insertInto('atms').values(site).returning('id').executeTakeFirstOrThrow();
  return id;
}

/** Returns the machines that users see, by name. The phone sorts them by distance, so no location is sent here. */
export async function listAtms({ database, clock }: Context): Promise<Atm[]> {
  const rows = await database
    .selectFrom('atms')
    .selectAll()
    .where('credentialHash', 'is not', null)
    .orderBy('name')
    .execute();
  return rows.map((row) => toAtm(row, clock.getNow()));
}

/** Returns every machine, including those without a credential, for the command line. */
export async function listAtmRecords(
  database: Database,
): Promise<(Omit<AtmRow, 'credentialHash'> & { hasCredential: boolean })[]> {
  const rows = await database.selectFrom('atms').selectAll().orderBy('name').execute();
  return rows.map(({ credentialHash, ...row }) => ({ ...row, hasCredential: credentialHash !== null }));
}

export async function getAtm(database: Database, atmId: string, now: Date): Promise<Atm> {
  const row = await database
    .selectFrom('atms')
    .selectAll()
    .where('id', '=', atmId)
    .where('credentialHash', 'is not', null)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `atmId=${atmId} is unknown or has no credential`));
  return toAtm(row, now);
}

export async function recordHeartbeat(
  { database, clock }: Context,
  atmId: string,
  { cashAvailable }: AtmHeartbeat,
): Promise<void> {
  await database
    .updateTable('atms')
    .set({ cashAvailable, lastHeartbeatAt: clock.getNow() })
    .where('id', '=', atmId)
    .execute();
}
