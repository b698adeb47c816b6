import { hasCode } from '../../model';
import { parseRule, printRule, WEEKDAYS } from './rule';
import { ruleOf } from './series';

export const REPEAT_UNITS = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;

/** The rules that can be chosen, and said, in plain words. */
export interface PlainRule {
  unit: (typeof REPEAT_UNITS)[number];
  interval: number;
  /** With weeks only. None means the due day's own. */
  weekdays: (typeof WEEKDAYS)[number][];
  count: number | null;
  /** The last day, as YYYY-MM-DD. */
  until: string | null;
}

/** Null for a rule that says more than a `PlainRule` can, or that is not valid. */
export function toPlainRule(recurrence: string): PlainRule | null {
  try {
    const { FREQ, INTERVAL, BYDAY, COUNT, UNTIL, ...others } = parseRule(ruleOf(recurrence));
    const unit = REPEAT_UNITS.find((known) => known === FREQ);
    const saysMore = Object.keys(others).length > 0 || !!UNTIL?.includes('T');
    if (!unit || saysMore || (BYDAY && (unit !== 'WEEKLY' || /\d/.test(BYDAY)))) return null;
    return {
      unit,
      interval: Number(INTERVAL ?? 1),
      weekdays: WEEKDAYS.filter((day) => BYDAY?.includes(day)),
      count: COUNT ? Number(COUNT) : null,
      until: UNTIL?.replace(/^(.{4})(..)/, '$1-$2-') ?? null,
    };
  } catch (error) {
    if (hasCode(error, 'invalid-rule')) return null;
    throw error;
  }
}

export function fromPlainRule({ unit, interval, weekdays, count, until }: PlainRule): string {
  return printRule({
    FREQ: unit,
    INTERVAL: interval === 1 ? undefined : String(interval),
    BYDAY: unit === 'WEEKLY' ? WEEKDAYS.filter((day) => weekdays.includes(day)).join() : undefined,
    COUNT: count?.toString(),
    UNTIL: until?.replaceAll('-', ''),
  });
}
