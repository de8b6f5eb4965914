import { type Balances, type Currency, toLocalTime } from '@wallet/domain';
import { lightFormat } from 'date-fns/lightFormat';
import type { StatementRow } from './statement-rows.ts';
import type { Column, StatementTexts } from './texts.ts';

export type StatementRecord = Partial<Record<Column, string>>;

/** Text that a spreadsheet would evaluate as a formula, or convert to a number or date. */
const NON_TEXT_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\d\s.,:/$%()-]+$/;
/** A formula after a character at which some spreadsheet locales start a new cell. */
const EMBEDDED_FORMULA_PATTERN = /([;\t\r\n][\s"]*)(?=[=+\-@])/g;

/** Adds the apostrophes that keep a user's text as text in a spreadsheet. */
function escapeText(text: string | null): string {
  const cell = (text ?? '').replace(EMBEDDED_FORMULA_PATTERN, "$1'");
  return NON_TEXT_PATTERN.test(cell) ? `'${cell}` : cell;
}

/** Formats signed cents as dollars, or sats as an integer, with no symbol or separator. */
function formatNumber(amount: number, currency: Currency): string {
  if (currency === 'BTC') {
    return String(amount);
  }
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function buildBalanceRecord(type: string, { usdCents, btcSats }: Balances): StatementRecord {
  return { type, usdBalance: formatNumber(usdCents, 'USD'), satsBalance: formatNumber(btcSats, 'BTC') };
}

/** Builds the record of `row`. `balances` are those after it. */
export function buildTransactionRecord(row: StatementRow, balances: Balances, texts: StatementTexts): StatementRecord {
  return {
    date: lightFormat(toLocalTime(row.createdAt), 'yyyy-MM-dd HH:mm:ss'),
    id: row.id,
    status: texts.statuses[row.status],
    rail: texts.rails[row.rail],
    counterparty: escapeText(row.counterparty),
    note: escapeText(row.note),
    terminal: escapeText(row.terminalName),
    cashier: escapeText(row.cashierName),
    amount: formatNumber(row.amount, row.currency),
    fee: formatNumber(row.feeAmount, row.currency),
    unit: row.currency === 'BTC' ? 'sats' : 'USD',
    usdChange: formatNumber(row.changeCents, 'USD'),
    satsChange: formatNumber(row.changeSats, 'BTC'),
    ...buildBalanceRecord(texts.types[row.type], balances),
  };
}
