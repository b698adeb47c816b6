import { i18n } from './i18n';

/** Keeps one formatter for the app's current locale: making one costs more than drawing a row. */
export function perLocale<Formatter>(create: (locale: string) => Formatter): () => Formatter {
  let kept: { locale: string; formatter: Formatter } | undefined;
  return () => {
    const locale = i18n.language;
    if (kept?.locale !== locale) kept = { locale, formatter: create(locale) };
    return kept.formatter;
  };
}
