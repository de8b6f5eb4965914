import { normalizeInput } from './text.ts';

/** Returns null for invalid text. A coordinate is below 1,000, so a comma can only be its decimal separator. */
export function parseCoordinate(input: string): number | null {
  const text = normalizeInput(input).replace(/°$/, '');
  return /^[-+]?\d{1,3}([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : null;
}
