import { normalizeNote } from '@wallet/domain';

const MAX_PREVIEW_LENGTH = 24;

/** Returns as much of `note` as fits on a chip. */
export function shortenNote(note: string): string {
  const characters = Array.from(normalizeNote(note));
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + (characters.length > MAX_PREVIEW_LENGTH ? '…' : '');
}
