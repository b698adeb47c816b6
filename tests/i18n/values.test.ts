import { afterEach, expect, test } from 'vitest';
import { i18n } from '../../apps/app/src/i18n/i18n';
import { LANGUAGES } from '../../apps/app/src/i18n/languages';
import { fileSize } from '../../apps/app/src/i18n/numbers';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [0, '0 B'],
  [5, '5 B'],
  [1536, '1.5 KB'],
  [200 * 2 ** 20, '200 MB'],
])('%i bytes read as %s', (bytes, text) => {
  expect(fileSize(bytes)).toBe(text.replace(' ', '\u00a0'));
});

test('a value stays as it is, and is isolated among words that run from right to left', async () => {
  const used = '<a & b>';
  expect(i18n.t('security.used', { used })).toBe('<a & b> used');
  i18n.addResourceBundle('ar', 'translation', (await LANGUAGES.ar?.load())?.default);
  await i18n.changeLanguage('ar');
  expect(i18n.t('security.used', { used })).toContain('\u2068<a & b>\u2069');
});
