export const MAX_NOTE_LENGTH = 140;

/** With these a sender could reverse the text around the note in the recipient's history. */
const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;

/** Composes accents, so that each counts as one character, and collapses whitespace, including line breaks. */
export function normalizeNote(note: string): string {
  return note.normalize('NFC').replace(BIDI_CONTROL_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function getNoteLength(note: string): number {
  return Array.from(normalizeNote(note)).length;
}

export function validateNote(note: string): 'note_too_long' | 'invalid_note' | null {
  if (getNoteLength(note) > MAX_NOTE_LENGTH) {
    return 'note_too_long';
  }
  // Cc is the control characters, NUL included. Cs is the unpaired surrogates, which UTF-8 cannot encode.
  return /[\p{Cc}\p{Cs}]/u.test(normalizeNote(note)) ? 'invalid_note' : null;
}
