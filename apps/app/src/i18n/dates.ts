import { startOfDay, WEEKDAYS } from '@shn/core';
import { i18n } from './i18n';
import { perLocale } from './per-locale';

const dates = (options: Intl.DateTimeFormatOptions) =>
  perLocale((locale) => new Intl.DateTimeFormat(locale, options));

const TIME = dates({ hour: 'numeric', minute: '2-digit' });
const DAY = dates({ day: 'numeric', month: 'short' });
const DATE = dates({ day: 'numeric', month: 'short', year: 'numeric' });

/** As short as it can be: the time today, the day this year, and else the whole date. */
export function shortDate(iso: string): string {
  const [date, now] = [new Date(iso), new Date()];
  if (date.toDateString() === now.toDateString()) return TIME().format(date);
  return (date.getFullYear() === now.getFullYear() ? DAY : DATE)().format(date);
}

export function dateAndTime(iso: string): string {
  const date = new Date(iso);
  return `${DATE().format(date)}, ${TIME().format(date)}`;
}

/** The same, but with no year if it is this one. */
export function dayAndTime(iso: string): string {
  const date = new Date(iso);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return isThisYear ? `${DAY().format(date)}, ${TIME().format(date)}` : dateAndTime(iso);
}

export const isPast = (iso: string): boolean => Date.parse(iso) <= Date.now();

const FULL_DAY = dates({ dateStyle: 'full' });
const MONTH = dates({ month: 'long', year: 'numeric' });

// These take a YYYY-MM-DD or a YYYY-MM.
export const dayInWords = (day: string): string => FULL_DAY().format(startOfDay(day));
export const dayInFigures = (day: string): string => DATE().format(startOfDay(day));
export const monthInWords = (month: string): string => MONTH().format(startOfDay(month));

export function weekdayName(day: (typeof WEEKDAYS)[number], weekday: 'short' | 'long'): string {
  // 2024 began on a Monday.
  return new Date(2024, 0, 1 + WEEKDAYS.indexOf(day)).toLocaleDateString(i18n.language, {
    weekday,
  });
}
