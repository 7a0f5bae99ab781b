import { type Locale, LOCALES } from '@Domain/Settings/settings';
import de from '@Locales/de.json';
import en from '@Locales/en.json';
import uk from '@Locales/uk.json';
import { flattenObject, mapValues, uniq } from 'es-toolkit';

const TEXTS: Record<Locale, Record<string, string>> = {
  en: flattenObject(en),
  de: flattenObject(de),
  uk: flattenObject(uk),
};

const PLURAL_FORMS: Record<Locale, string[]> = {
  en: ['one', 'other'],
  de: ['one', 'other'],
  uk: ['one', 'few', 'many', 'other'],
};
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listPlaceholders(text: string): string[] {
  return uniq(text.match(/(?<={{)\w+/g) ?? []).sort();
}

describe.each(LOCALES)('%s', (locale) => {
  const texts = TEXTS[locale];

  test('has exactly the English keys, each in all of its own plural forms', () => {
    const expectedKeys = Object.keys(TEXTS.en).flatMap((key) =>
      PLURAL_FORMS[locale].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );

    expect(Object.keys(texts).sort()).toEqual(uniq(expectedKeys).sort());
  });

  test('has the English placeholders in every text', () => {
    const expected = mapValues(texts, (_, key) =>
      listPlaceholders(TEXTS.en[key.replace(PLURAL_SUFFIX, '_other')] ?? ''),
    );

    expect(mapValues(texts, listPlaceholders)).toEqual(expected);
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  test('has plural forms for every text with a count', () => {
    const countKeys = Object.keys(texts).filter((key) => texts[key].includes('{{count}}'));

    expect(countKeys.filter((key) => !PLURAL_SUFFIX.test(key))).toEqual([]);
  });
});
