import { expect, it } from 'vitest';
import { normalizeNote, validateNote } from './index.ts';

it.each([
  { name: 'emoji', note: '🌮'.repeat(140) },
  { name: 'decomposed accents', note: 'e\u0301'.repeat(140) },
])('accepts 140 $name', ({ note }) => {
  expect(validateNote(note)).toBeNull();
});

it('removes a right-to-left override', () => {
  expect(normalizeNote('Rent\u202E')).toBe('Rent');
});

it('rejects an unpaired surrogate', () => {
  expect(validateNote('a\uD83C')).toBe('invalid_note');
});
