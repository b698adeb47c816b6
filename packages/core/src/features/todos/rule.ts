import { LIMITS } from '@shn/protocol';
import { CoreError } from '../../model';

/** An RRULE's parts by name, such as `{ FREQ: 'WEEKLY', BYDAY: 'MO,TH' }`. */
export type Rule = Partial<Record<string, string>>;

export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;

const listOf = (item: string) => new RegExp(`^(?:${item})(?:,(?:${item}))*$`);
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const UP_TO_53 = '[+-]?(?:[1-9]|[1-4]\\d|5[0-3])';
const UP_TO_366 = '[+-]?(?:[1-9]\\d?|[12]\\d\\d|3[0-5]\\d|36[0-6])';

/** The library takes nearly anything, and on some nonsense it never returns. */
const PARTS: Partial<Record<string, RegExp>> = {
  FREQ: /^(?:HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY)$/,
  INTERVAL: /^[1-9]\d{0,3}$/,
  COUNT: /^[1-9]\d{0,5}$/,
  UNTIL: /^\d{8}(?:T\d{6}Z?)?$/,
  WKST: new RegExp(`^${WEEKDAY}$`),
  BYDAY: listOf(`(?:${UP_TO_53})?${WEEKDAY}`),
  BYMONTH: listOf('0?[1-9]|1[0-2]'),
  BYMONTHDAY: listOf('[+-]?(?:0?[1-9]|[12]\\d|3[01])'),
  BYYEARDAY: listOf(UP_TO_366),
  BYWEEKNO: listOf(UP_TO_53),
  BYSETPOS: listOf(UP_TO_366),
  BYHOUR: listOf('[01]?\\d|2[0-3]'),
  BYMINUTE: listOf('[0-5]?\\d'),
  BYSECOND: /^[0-5]?\d$/,
};
const NEEDS_LONG_PERIOD = /^BY(?:MONTHDAY|YEARDAY|WEEKNO|SETPOS)$/;

export function refuseRule(detail: string): never {
  throw new CoreError('invalid-rule', { detail });
}

/** Throws `invalid-rule`, naming the part at fault. */
export function parseRule(text: string): Rule {
  const { characters, timesPerDay } = LIMITS.recurrence;
  if (text.length > characters) refuseRule(`it may have up to ${characters} characters`);
  const rule: Rule = {};
  const parts = text
    .trim()
    .toUpperCase()
    .replace(/^RRULE:|;$/g, '')
    .split(';');
  for (const part of parts) {
    const [, name = '', value = ''] = /^(\w+)=(.*)$/.exec(part) ?? [];
    if (!PARTS[name]?.test(value) || name in rule) refuseRule(part || 'it is empty');
    rule[name] = value;
  }
  const { FREQ, COUNT, UNTIL, BYHOUR = '', BYMINUTE = '' } = rule;
  if (!FREQ) refuseRule('FREQ is missing');
  if (COUNT && UNTIL) refuseRule('COUNT and UNTIL exclude each other');
  if (UNTIL) parseStamp(UNTIL);
  if (BYHOUR.split(',').length * BYMINUTE.split(',').length > timesPerDay)
    refuseRule(`it may name up to ${timesPerDay} times of day`);
  const misfit = Object.keys(rule).find((name) =>
    FREQ === 'HOURLY'
      ? name.startsWith('BY')
      : /DAILY|WEEKLY/.test(FREQ) && NEEDS_LONG_PERIOD.test(name),
  );
  if (misfit) refuseRule(`${misfit} does not go with ${FREQ}`);
  return rule;
}

export function printRule(rule: Rule): string {
  return Object.entries(rule)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(';');
}

/** Reads `20270302T080000` as a time in UTC. A date alone is that day's last second. */
export function parseStamp(stamp: string): number {
  const full = stamp.length === 8 ? `${stamp}T235959` : stamp.replace(/Z$/, '');
  const time = Date.parse(full.replace(/^(.{4})(..)(..)T(..)(..)(..)$/, '$1-$2-$3T$4:$5:$6Z'));
  if (Number.isNaN(time) || printStamp(time) !== full) refuseRule(`${stamp} is not a date`);
  return time;
}

export function printStamp(time: number): string {
  return new Date(time).toISOString().slice(0, 19).replace(/[-:]/g, '');
}
