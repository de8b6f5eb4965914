import { RESOURCES } from './resources.ts';

/** Returns the `[key, text]` pairs of a nested object of texts, with dotted keys. */
function flattenTexts(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(entries) {
  return entries.map(([key]) => key).sort();
}

function getPlaceholdersByKey(entries) {
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
}

const english = flattenTexts(RESOURCES.en.translation);
const spanish = flattenTexts(RESOURCES.es.translation);

it('has the same keys in both languages', () => {
  expect(listKeys(spanish)).toEqual(listKeys(english));
});

it('has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(spanish)).toEqual(getPlaceholdersByKey(english));
});

it('has no empty text', () => {
  expect([...english, ...spanish].filter(([, text]) => text.trim() === '')).toEqual([]);
});
