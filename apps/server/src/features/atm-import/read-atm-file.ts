import { MAX_ATM_FILE_BYTES, MAX_ATM_FILE_ROW_COUNT, normalizeLine } from '@wallet/api/console';
import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '../../http/api-error.ts';
import { type Column, COLUMNS, findColumn, REQUIRED_COLUMNS } from './columns.ts';

/** Excel uses the semicolon where the comma is the decimal separator. */
const DELIMITERS = [',', ';', '\t'];
/** A title or Excel's `sep=` line can precede the header. */
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_COLUMN_COUNT = 100;
/** Blank rows count too. It bounds the time that parsing blocks the process. */
const MAX_RECORD_COUNT = 5 * MAX_ATM_FILE_ROW_COUNT;

export interface FileRow {
  rowNumber: number;
  cells: Record<Column, string>;
  /** An unquoted delimiter in a value has shifted the cells after it. */
  hasExtraCells: boolean;
}

export interface AtmTable {
  /** The file's own spelling of each column. */
  headers: Record<Column, string>;
  rows: FileRow[];
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError('csv_not_utf8', 'the file is not valid UTF-8');
  }
}

function isHeader(cells: string[]): boolean {
  return cells.slice(0, MAX_COLUMN_COUNT).filter((cell) => findColumn(cell)).length >= 2;
}

function parseRecords(text: string): string[][] {
  const firstLines = text.split(/\r\n?|\n/, MAX_HEADER_ROW_NUMBER);
  const delimiter = DELIMITERS.find((candidate) => firstLines.some((line) => isHeader(line.split(candidate))));
  try {
    return parse(text, {
      delimiter: delimiter ?? DELIMITERS,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
      to: MAX_RECORD_COUNT + 1,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new ApiError('csv_malformed', error.code, { lineNumber: Number(error.lines) })
      : error;
  }
}

function assertColumns(columns: (Column | undefined)[]): void {
  const field =
    REQUIRED_COLUMNS.find((column) => !columns.includes(column)) ??
    COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (field) {
    throw new ApiError('csv_missing_column', `column=${field} is missing or repeated`, { field });
  }
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function selectCells(columns: (Column | undefined)[], record: string[]): Record<Column, string> {
  const entries = COLUMNS.map((column) => [column, normalizeLine(record[columns.indexOf(column)] ?? '')]);
  return Object.fromEntries(entries) as Record<Column, string>;
}

/** Splits a CSV file into the cells of the known columns. It skips blank rows and ignores other columns. */
export function readAtmFile(bytes: Buffer): AtmTable {
  if (bytes.length > MAX_ATM_FILE_BYTES) {
    throw new ApiError('csv_too_large', `byteCount=${bytes.length} exceeds ${MAX_ATM_FILE_BYTES}`);
  }
  const records = parseRecords(decodeText(bytes));
  if (records.length > MAX_RECORD_COUNT) {
    throw new ApiError('csv_too_large', `the file has more than ${MAX_RECORD_COUNT} records`);
  }
  if (!records.some(hasText)) {
    throw new ApiError('csv_empty', 'the file is blank');
  }
  const headerIndex = records.slice(0, MAX_HEADER_ROW_NUMBER).findIndex(isHeader);
  const header = records[headerIndex] ?? [];
  const columns = header.slice(0, MAX_COLUMN_COUNT).map(findColumn);
  assertColumns(columns);

  const rows = records
    .map((record, index) => ({ record, rowNumber: index + 1 }))
    .slice(headerIndex + 1)
    .filter(({ record }) => hasText(record));
  if (rows.length === 0) {
    throw new ApiError('csv_empty', 'the file has only a header');
  }
  if (rows.length > MAX_ATM_FILE_ROW_COUNT) {
    throw new ApiError('csv_too_large', `rowCount=${rows.length} exceeds ${MAX_ATM_FILE_ROW_COUNT}`);
  }
  return {
    headers: selectCells(columns, header),
    rows: rows.map(({ record, rowNumber }) => ({
      rowNumber,
      cells: selectCells(columns, record),
      hasExtraCells: hasText(record.slice(header.length)),
    })),
  };
}
