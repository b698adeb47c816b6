import { ruleOf, toPlainRule } from '@shn/core';
import type { TFunction } from 'i18next';
import { dayInFigures, weekdayName } from '../i18n/dates';

/** Such as "Every 2 weeks on Mon, Thu, 6 times". A rule beyond plain words is shown as it is. */
export function describeRule(t: TFunction, recurrence: string): string {
  const rule = toPlainRule(recurrence);
  if (!rule) return ruleOf(recurrence);
  const days = rule.weekdays.map((day) => weekdayName(day, 'short')).join(', ');
  let text: string = t(`repeat.every.${rule.unit}`, { count: rule.interval });
  if (rule.weekdays.join() === 'MO,TU,WE,TH,FR' && rule.interval === 1) text = t('repeat.weekdays');
  else if (days) text = t('repeat.on', { text, days });
  if (rule.count) return t('repeat.times', { text, count: rule.count });
  return rule.until ? t('repeat.until', { text, day: dayInFigures(rule.until) }) : text;
}
