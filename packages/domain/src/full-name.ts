import { normalizeForSearch, normalizeInput } from './text.ts';

export const MAX_FULL_NAME_LENGTH = 100;

const NAME_PARTICLES = new Set(['de', 'del', 'la', 'las', 'los', 'y']);
/** As in Hernández and López. */
const PATRONYMIC_SUFFIX = 'ez';
/** Surnames that are frequent in the country and are not also given names, as `normalizeForSearch` returns them. */
const COMMON_SURNAMES = new Set(
  `aguilar alas alfaro alvarado amaya argueta ayala bonilla campos castillo castro diaz escobar flores fuentes garcia
  guevara guzman lemus mejia mendoza molina morales orellana ortiz pineda portillo quintanilla ramos rivas
  rivera romero serrano torres`.split(/\s+/),
);

/** Returns the normalized name, or null unless it has at least two words of letters. */
export function parseFullName(input: string): string | null {
  const fullName = normalizeInput(input);
  const words = fullName.split(' ');
  const hasOnlyNameWords = words.every((word) => /^\p{L}[\p{L}\p{M}'’.-]*$/u.test(word));
  return hasOnlyNameWords && words.length >= 2 && fullName.length <= MAX_FULL_NAME_LENGTH ? fullName : null;
}

function isKnownSurname(word: string): boolean {
  const normalizedWord = normalizeForSearch(word);
  return normalizedWord.endsWith(PATRONYMIC_SUFFIX) || COMMON_SURNAMES.has(normalizedWord);
}

/**
 * Returns the first name and the initial of the first surname. A full name usually ends with two surnames.
 * Of three words, the second can also be a given name, so unless it is a known surname the last word applies.
 */
export function getPartialName(fullName: string): string {
  const [firstName = '', ...otherWords] = fullName.split(' ');
  const otherNames = otherWords.filter((word) => !NAME_PARTICLES.has(word.toLowerCase()));
  const hasTwoSurnames = otherNames.length >= 3 || isKnownSurname(otherNames.at(-2) ?? '');
  const [initial] = otherNames.at(hasTwoSurnames ? -2 : -1) ?? '';
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
