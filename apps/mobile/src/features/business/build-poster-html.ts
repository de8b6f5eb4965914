import type { Wallet } from '@wallet/api';
import { LIGHT_THEME } from '@wallet/presentation';
import { htmlEscape } from 'escape-goat';
import type { TFunction } from 'i18next';
import { toString as renderQrCode } from 'qrcode';
import { buildWalletUri } from '../receive/index.ts';

const { colors } = LIGHT_THEME;
/** The page's width without the paddings and borders of `STYLESHEET`. */
const CONTENT_WIDTH = 'min(496px, 100vw - 116px)';

// Print engines can omit backgrounds, so the design uses only borders. It fits 612 by 792 px, the smallest page they use.
const STYLESHEET = `
  @page { margin: 0; }
  body { margin: 0; padding: 24px; color: ${colors.text}; font: 17px/1.3 -apple-system, Roboto, sans-serif;
    text-align: center; overflow-wrap: anywhere; }
  main { max-width: 560px; margin: 0 auto; padding: 28px 24px; border: 10px solid ${colors.primary}; border-radius: 36px; }
  h1 { margin: 0; color: ${colors.primary}; font-size: 56px; line-height: 1.1; letter-spacing: -1.5px; }
  h2 { margin: 8px 0 0; font-size: 26px; }
  svg { display: block; max-width: 100%; height: auto; margin: 0 auto; }
  p { margin: 0; color: ${colors.textMuted}; }
  strong { display: block; margin-bottom: 8px; }
  footer { margin-top: 20px; padding-top: 16px; border-top: 2px solid ${colors.border}; color: ${colors.primary};
    font-weight: 700; }`;

/** Builds the one-page poster with the QR code of a business's `wallet`. */
export async function buildPosterHtml(businessName: string, wallet: Wallet, t: TFunction): Promise<string> {
  // A character is about 0.62 em wide, and an address that wraps is easy to mistype.
  const addressWidthEm = Math.ceil(0.62 * wallet.lightningAddress.length);
  const addressFontSize = `min(22px, ${CONTENT_WIDTH} / ${addressWidthEm})`;
  return [
    `<!doctype html><html><head><meta charset="utf-8"><style>${STYLESHEET}</style></head><body><main>`,
    htmlEscape`<h1>${t('business.poster.headline')}</h1><h2>${businessName}</h2>`,
    await renderQrCode(buildWalletUri(wallet), { type: 'svg', width: 340 }),
    htmlEscape`<strong style="font-size: ${addressFontSize}">${wallet.lightningAddress}</strong><p>${t('business.poster.instruction')}</p>`,
    '<footer>Bitcoin Dollar Wallet</footer></main></body></html>',
  ].join('\n');
}
