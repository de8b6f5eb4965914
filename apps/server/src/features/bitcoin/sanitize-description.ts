import { MAX_NOTE_LENGTH, normalizeNote } from '@wallet/domain';

/** Reduces `text` to what is valid both as a note and as an invoice memo. LND rejects control and format characters. */
export function sanitizeDescription(text: string | null): string {
  const printableText = normalizeNote(text ?? '').replace(/[^\p{L}\p{M}\p{N}\p{P}\p{S}\p{Zs}]/gu, '');
  return Array.from(printableText).slice(0, MAX_NOTE_LENGTH).join('');
}
