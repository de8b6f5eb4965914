/**
 * Normalizes a typed or pasted identifier or number: removes format characters such as bidi marks, maps full-width
 * digits and dash variants to ASCII, and collapses whitespace.
 */
export function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `text` in lower case without diacritics, for comparisons that ignore both. */
export function normalizeForSearch(text: string): string {
  return normalizeInput(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
