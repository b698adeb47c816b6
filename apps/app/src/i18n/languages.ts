import * as en from './en/index';

/** Each by its own name. All but English are fetched when they are chosen. */
export const LANGUAGES: Record<string, { name: string; load: () => Promise<{ default: object }> }> =
  {
    en: { name: 'English', load: () => Promise.resolve({ default: en }) },
    de: { name: 'Deutsch', load: () => import('./translations/de.json') },
    es: { name: 'Español', load: () => import('./translations/es.json') },
    fr: { name: 'Français', load: () => import('./translations/fr.json') },
    ar: { name: 'العربية', load: () => import('./translations/ar.json') },
    ja: { name: '日本語', load: () => import('./translations/ja.json') },
    zh: { name: '简体中文', load: () => import('./translations/zh.json') },
  };
