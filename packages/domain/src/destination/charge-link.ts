export const CHARGE_LINK_PREFIX = 'bitcoindollarwallet://charge/';
const UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

/** A dollar charge. The link has only its id, so the business name and the amount always come from the server. */
export interface InternalInvoiceDestination {
  type: 'internalInvoice';
  invoiceId: string;
}

/** Builds the link in the QR code of a dollar charge. */
export function buildChargeLink(invoiceId: string): string {
  return CHARGE_LINK_PREFIX + invoiceId;
}

/** Parses a link from `buildChargeLink`, alone or at the end of a shared message. Returns null for other text. */
export function parseChargeLink(text: string): InternalInvoiceDestination | null {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
  const invoiceId = lastWord.slice(CHARGE_LINK_PREFIX.length);
  const isChargeLink = lastWord.startsWith(CHARGE_LINK_PREFIX) && UUID_PATTERN.test(invoiceId);
  return isChargeLink ? { type: 'internalInvoice', invoiceId } : null;
}
