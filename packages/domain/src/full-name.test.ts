import { expect, it } from 'vitest';
import { getPartialName, parseFullName } from './full-name.ts';

it('normalizes the whitespace of a name', () => {
  expect(parseFullName('  José  D’Aubuisson-Peña ')).toBe('José D’Aubuisson-Peña');
});

it.each(['Ana', 'Ana <b>M</b>', '=1+1 Ana', 'Ana Me\u0000jía'])('rejects the name %j', (input) => {
  expect(parseFullName(input)).toBeNull();
});

it.each([
  { fullName: 'Ana Mejía', expected: 'Ana M.' },
  { fullName: 'Ana Sofía Mejía López', expected: 'Ana M.' },
  { fullName: 'Ana Sofía Mejía de López', expected: 'Ana M.' },
  { fullName: 'Ana Sofía Mejía', expected: 'Ana M.' },
  { fullName: 'Ana Mejía López', expected: 'Ana M.' },
  { fullName: 'LUIS HERNÁNDEZ CRUZ', expected: 'LUIS H.' },
  { fullName: 'María de los Ángeles Rivas', expected: 'María R.' },
])('shortens $fullName to $expected', ({ fullName, expected }) => {
  expect(getPartialName(fullName)).toBe(expected);
});
