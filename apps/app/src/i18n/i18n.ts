import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import '../platform/plural-rules';
import * as en from './en/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

/** Among words that run from right to left, a path, an address or a size keeps its own order. */
const isolate = (value: string) =>
  i18n.dir() === 'rtl' && /[a-z]/i.test(value) ? `\u2068${value}\u2069` : value;

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  // The region stays in `i18n.language`, for dates and numbers.
  load: 'languageOnly',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React shows text as text already, so nothing else needs escaping.
  interpolation: { escape: isolate },
});
