import { getLocales } from 'expo-localization';
import { host } from '../platform/host';
import { i18n } from './i18n';
import { LANGUAGES } from './languages';

function isLocale(tag: string): boolean {
  try {
    new Intl.NumberFormat(tag);
    return true;
  } catch {
    return false;
  }
}

/** The device's own locale for that language if it has one, so that dates keep to its region. */
function localeFor(choice: string): { tag: string; code: string } {
  const locales = getLocales()
    // On Linux a browser may pass on the system's own spelling, such as `de_DE.UTF-8@euro`, or `C`.
    .map(({ languageTag }) => languageTag.replace(/[.@].*/, '').replaceAll('_', '-'))
    .filter(isLocale)
    .map((tag) => ({ tag, code: tag.replace(/-.*/, '').toLowerCase() }));
  if (choice in LANGUAGES)
    return locales.find(({ code }) => code === choice) ?? { tag: choice, code: choice };
  return (
    locales.find(({ code }) => code in LANGUAGES) ?? { tag: locales[0]?.tag ?? 'en', code: 'en' }
  );
}

/** Puts the app in a language, or in the `system`'s. */
export async function speak(choice: string, { mayRestart = false } = {}): Promise<void> {
  const { tag, code } = localeFor(choice);
  if (!i18n.hasResourceBundle(code, 'translation'))
    i18n.addResourceBundle(code, 'translation', (await LANGUAGES[code]?.load())?.default);
  if (tag !== i18n.language) await i18n.changeLanguage(tag);
  host.applyLanguage({ tag: code, isRtl: i18n.dir(code) === 'rtl', mayRestart });
}
