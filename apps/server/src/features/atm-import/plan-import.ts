import { type AtmImportRow, atmRequestSchema } from '@wallet/api/console';
import { normalizeForSearch, parseCoordinate } from '@wallet/domain';
import { z } from 'zod';
import type { AtmRow } from '../atms/index.ts';
import { COLUMNS } from './columns.ts';
import { parseBoolean, parseHours } from './parse-cells.ts';
import type { AtmTable, FileRow } from './read-atm-file.ts';
import type { ImportTexts } from './texts.ts';

const MAX_QUOTED_LENGTH = 40;

const rowValuesSchema = atmRequestSchema.extend({ cashAvailable: z.boolean().optional() });
type RowValues = z.infer<typeof rowValuesSchema>;

export interface PlannedRow extends AtmImportRow {
  site: RowValues | null;
  /** The machine that the row updates. */
  atmId?: string;
}

function parseRow(
  { cells, hasExtraCells }: FileRow,
  headers: AtmTable['headers'],
  texts: ImportTexts,
): Pick<PlannedRow, 'site' | 'errors'> {
  if (hasExtraCells) {
    return { site: null, errors: [{ column: null, message: texts.extraCells }] };
  }
  const { data, error } = rowValuesSchema.safeParse({
    ...cells,
    lat: parseCoordinate(cells.lat),
    lng: parseCoordinate(cells.lng),
    hours: parseHours(cells.hours),
    cashAvailable: cells.cashAvailable ? parseBoolean(cells.cashAvailable) : undefined,
  });
  const invalidColumns = COLUMNS.filter((column) => error?.issues.some(({ path }) => path[0] === column));
  const errors = invalidColumns.map((column) => {
    const cell = cells[column];
    const excerpt = cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
    return { column: headers[column], message: `${texts.describeInvalidCell(excerpt)} ${texts.cellRules[column]}` };
  });
  return { site: data ?? null, errors };
}

function selectAction(site: RowValues, atm: AtmRow | undefined): PlannedRow['action'] {
  if (!atm) {
    return 'create';
  }
  return COLUMNS.every((column) => site[column] === undefined || site[column] === atm[column]) ? 'unchanged' : 'update';
}

/** Validates each row and decides what it does. A row updates the machine with its name, ignoring case and accents. */
export function planImport(
  { headers, rows }: AtmTable,
  atmsByName: Map<string, AtmRow[]>,
  texts: ImportTexts,
): PlannedRow[] {
  const rowsByName = Map.groupBy(rows, ({ cells }) => normalizeForSearch(cells.name));
  return rows.map((row) => {
    const { rowNumber } = row;
    const { name } = row.cells;
    const nameKey = normalizeForSearch(name);
    const [firstRow = row] = rowsByName.get(nameKey) ?? [];
    const [atm, ...otherAtms] = atmsByName.get(nameKey) ?? [];

    const { site, errors } = parseRow(row, headers, texts);
    if (name && firstRow !== row) {
      errors.push({ column: headers.name, message: texts.describeRepeatedName(firstRow.rowNumber) });
    }
    if (otherAtms.length > 0) {
      errors.push({ column: headers.name, message: texts.ambiguousName });
    }
    return site && errors.length === 0
      ? { rowNumber, name, action: selectAction(site, atm), site, errors, atmId: atm?.id }
      : { rowNumber, name, action: 'invalid', site: null, errors };
  });
}
