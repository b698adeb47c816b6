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

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  // The region stays in `i18n.language`, for dates and numbers.
  load: 'languageOnly',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React shows text as text already.
  interpolation: { escapeValue: false },
});
