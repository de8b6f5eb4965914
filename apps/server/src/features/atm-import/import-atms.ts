import type { AtmFile, AtmImport } from '@wallet/api/console';
import type { Language } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertAtm, loadAtmsByName, lockAtmNames } from '../atms/index.ts';
import { type Actor, executeAudited, recordAuditEvent } from '../audit/index.ts';
import { planImport, type PlannedRow } from './plan-import.ts';
import { readAtmFile } from './read-atm-file.ts';
import { TEXTS } from './texts.ts';

export async function previewAtmImport(
  { database }: Context,
  { fileBase64 }: AtmFile,
  language: Language,
): Promise<AtmImport> {
  const table = readAtmFile(Buffer.from(fileBase64, 'base64'));
  return { rows: planImport(table, await loadAtmsByName(database), TEXTS[language]) };
}

async function applyRow(
  dbTransaction: DbTransaction,
  actor: Actor,
  { action, site, atmId }: PlannedRow,
  createdAt: Date,
): Promise<void> {
  if (!site || action === 'unchanged') {
    return;
  }
  if (atmId) {
    await dbTransaction.updateTable('atms').set(site).where('id', '=', atmId).execute();
    await recordAuditEvent(dbTransaction, actor, { action: 'atm.update', targetId: atmId, details: site, createdAt });
  } else {
    const targetId = await insertAtm(dbTransaction, site);
    await recordAuditEvent(dbTransaction, actor, { action: 'atm.create', targetId, details: site, createdAt });
  }
}

/** Applies every row of the file in one database transaction, or none if any is invalid. A repeat changes nothing. */
export function importAtms(
  context: Context,
  actor: Actor,
  { fileBase64 }: AtmFile,
  language: Language,
): Promise<AtmImport> {
  const table = readAtmFile(Buffer.from(fileBase64, 'base64'));
  const event = { action: 'atm.import', targetId: null, details: { rowCount: table.rows.length } } as const;
  return executeAudited(context, actor, event, async (dbTransaction) => {
    await lockAtmNames(dbTransaction);
    const rows = planImport(table, await loadAtmsByName(dbTransaction), TEXTS[language]);
    const lineNumber = rows.find(({ action }) => action === 'invalid')?.rowNumber;
    if (lineNumber) {
      throw new ApiError('csv_invalid_rows', `rowNumber=${lineNumber} is invalid`, { lineNumber });
    }
    for (const row of rows) {
      await applyRow(dbTransaction, actor, row, context.clock.getNow());
    }
    return { rows };
  });
}
