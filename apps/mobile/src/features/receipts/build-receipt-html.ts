import type { Language } from '@wallet/domain';
import { formatDateTime, LIGHT_THEME } from '@wallet/presentation';
import { htmlEscape } from 'escape-goat';
import type { TFunction } from 'i18next';
import type { Receipt, ReceiptField } from './receipt.ts';

const { colors } = LIGHT_THEME;

// Print engines can omit backgrounds, so the design uses only borders and text colors.
const STYLESHEET = `
  body { max-width: 520px; margin: 48px auto; padding: 0 24px; color: ${colors.text};
    font: 15px/1.45 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 12px; padding-bottom: 16px; border-bottom: 3px solid ${colors.primary}; }
  header strong { flex: 1; font-size: 18px; }
  h1 { margin: 36px 0 4px; font-size: 42px; letter-spacing: -1px; text-align: center; }
  p { margin: 0; color: ${colors.textMuted}; text-align: center; }
  aside { margin-top: 24px; padding: 12px; border: 2px solid; border-radius: 12px; color: ${colors.warning};
    font-weight: 600; text-align: center; }
  table { width: 100%; margin: 28px 0; border-collapse: collapse; }
  th, td { padding: 11px 0; border-top: 1px solid ${colors.border}; vertical-align: baseline; }
  th { padding-right: 24px; color: ${colors.textMuted}; font-weight: 400; text-align: left; white-space: nowrap; }
  td { font-weight: 600; text-align: right; }
  .identifiers td { font: 13px/1.5 Menlo, monospace; }`;

const LOGO = `<svg width="52" height="30" font-size="17" font-weight="700" text-anchor="middle">
  <circle cx="15" cy="15" r="14" fill="${colors.dollar}"/><text x="14" y="21">$</text>
  <circle cx="37" cy="15" r="14" fill="${colors.bitcoin}"/><text x="37" y="21">₿</text></svg>`;

function buildRows(fields: ReceiptField[]): string {
  return fields
    .map(
      ({ label, value, valueColor = 'text' }) =>
        htmlEscape`<tr><th>${label}</th><td style="color: ${colors[valueColor]}">${value}</td></tr>`,
    )
    .join('');
}

interface ReceiptHtmlOptions {
  isCompleted: boolean;
  now: Date;
  language: Language;
  t: TFunction;
}

export function buildReceiptHtml(receipt: Receipt, { isCompleted, now, language, t }: ReceiptHtmlOptions): string {
  const { amount, secondaryAmount, description, address, fields, identifiers } = receipt;
  return [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><style>${STYLESHEET}</style></head><body>`,
    `<header>${LOGO}<strong>Bitcoin Dollar Wallet</strong>${htmlEscape(t('receipts.title'))}</header>`,
    isCompleted ? '' : htmlEscape`<aside>${t('receipts.notCompleted')}</aside>`,
    htmlEscape`<h1>${amount}</h1><p>${secondaryAmount ?? ''}</p><p>${description}</p>`,
    `<table><tbody>${buildRows(fields)}</tbody>`,
    `<tbody class="identifiers">${buildRows(address ? [address, ...identifiers] : identifiers)}</tbody></table>`,
    htmlEscape`<p><small>${t('receipts.issuedAt', { time: formatDateTime(now, language) })}</small></p></body></html>`,
  ].join('\n');
}
