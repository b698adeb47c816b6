import { phone } from './phone';

export const getLocales = (): object[] => [
  { languageTag: phone.locale, languageCode: phone.locale.split('-')[0] },
];
