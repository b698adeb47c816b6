import { perLocale } from './per-locale';

const NUMBER = perLocale((locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }));
const PERCENT = perLocale((locale) => new Intl.NumberFormat(locale, { style: 'percent' }));
const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

export const inFigures = (number: number): string => NUMBER().format(number);
export const inPercent = (share: number): string => PERCENT().format(share);

export function fileSize(bytes: number): string {
  const power = UNITS.filter((_, index) => index > 0 && bytes >= 1024 ** index).length;
  return `${inFigures(bytes / 1024 ** power)}\u00a0${UNITS[power]}`;
}
