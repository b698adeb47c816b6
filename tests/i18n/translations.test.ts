import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../apps/app/src/i18n/languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(strings: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const load = async (code: string) =>
  new Map(flatten((await LANGUAGES[code]?.load())?.default ?? {}));
/** A language may say "one" or "two" in words, so `count` is not compared in plurals. */
const placeholders = (key: string, text = '') =>
  Array.from(text.matchAll(/{{?(\w+)/g), ([, name]) => name)
    .filter((name) => name !== 'count' || !/_(zero|one|two)$/.test(key))
    .sort();

const english = await load('en');

describe.each(Object.keys(LANGUAGES))('%s', (code) => {
  const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;

  test('has every key, in each of its plural forms, and no other', async () => {
    const expected = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect([...(await load(code)).keys()].sort()).toEqual([...new Set(expected)].sort());
  });

  test('fills in the same values as English', async () => {
    for (const [key, text] of await load(code)) {
      expect(text, key).not.toBe('');
      const original = english.get(key) ?? english.get(key.replace(PLURAL, '_other'));
      expect(placeholders(key, text), key).toEqual(placeholders(key, original));
    }
  });
});
