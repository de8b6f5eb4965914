import { describe, expect, it } from 'vitest';
import * as translations from './translations/index.ts';

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(texts) {
  return listEntries(texts).map(([key]) => key);
}

function listPlaceholders(texts) {
  return listEntries(texts).flatMap(([key, text]) => (text.match(/{{\w+}}/g) ?? []).sort().map((name) => key + name));
}

describe.each(Object.entries(translations))('%s', (_namespace, { en, es }) => {
  it('has the same keys in both languages', () => {
    expect(listKeys(es)).toEqual(listKeys(en));
  });

  it('has the same placeholders in both languages', () => {
    expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
  });
});
