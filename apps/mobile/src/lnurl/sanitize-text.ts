import { MAX_NOTE_LENGTH, normalizeNote } from '@wallet/domain';

/** Turns a service's text into a valid note. Returns an empty string unless `value` is a string. */
export function sanitizeText(value: unknown): string {
  if (typeof value !== 'string') {
    return '';
  }
  const characters = Array.from(normalizeNote(value.replace(/[\p{Cc}\p{Cs}]/gu, ' ')));
  return characters.length > MAX_NOTE_LENGTH
    ? `${characters.slice(0, MAX_NOTE_LENGTH - 1).join('')}…`
    : characters.join('');
}
