import { LIMITS } from '@shn/protocol';
import * as library from 'rrule';
import { DAY_MS } from '../../model';
import { parseRule, parseStamp, printRule, printStamp, refuseRule, type Rule } from './rule';
import { deviceZone, fromWallClock, toWallClock } from './wall-clock';

// Node finds this package's names under `default`, and bundlers beside it.
const { RRule } = { ...library, ...(Reflect.get(library, 'default') as object | undefined) };

export interface Series {
  rule: Rule;
  /** The first occurrence, on the wall clock of `zone`. */
  start: number;
  zone: string;
}

const START = /^DTSTART(?:;TZID=(?<zone>[^:]+))?:(?<stamp>\d{8}T\d{6}Z?)\s+/i;

/** A rule that names no start begins at `dueAt`, in the device's time zone. */
export function parseSeries(recurrence: string, dueAt: string): Series {
  const { stamp, zone = stamp?.endsWith('Z') ? 'UTC' : deviceZone() } =
    START.exec(recurrence)?.groups ?? {};
  const rule = parseRule(ruleOf(recurrence));
  let due: number;
  try {
    due = toWallClock(Date.parse(dueAt), zone);
  } catch {
    refuseRule(`${zone} is not a time zone`);
  }
  return { rule, zone, start: parseStamp(stamp ?? printStamp(due)) };
}

/** As a note stores it: iCalendar's DTSTART and RRULE lines. */
export function printSeries({ rule, start, zone }: Series): string {
  return `DTSTART;TZID=${zone}:${printStamp(start)}\nRRULE:${printRule(rule)}`;
}

/** The RRULE of a stored recurrence, without its start. */
export function ruleOf(recurrence: string): string {
  return recurrence.replace(START, '').replace(/^RRULE:/i, '');
}

/**
 * The library looks for a day that fits until the year 9999. The calendar repeats every 400 years,
 * so a series that is moved by whole cycles keeps its days, and is given up on after 100 to 500 years.
 */
function shiftTowardsEnd(latest: number): number {
  const cycles = Math.floor((9899 - new Date(latest).getUTCFullYear()) / 400);
  return Math.max(0, cycles) * 146_097 * DAY_MS;
}

/** The first occurrence after `dueAt`, or null where the series ends. */
export function nextOccurrence({ rule, start, zone }: Series, dueAt: string): string | null {
  const { COUNT, UNTIL, ...endless } = rule;
  const due = new Date(dueAt);
  const wallDue = toWallClock(due.getTime(), zone);
  const days = daysOfMonth(rule, new Date(start));
  const isYearlyOnStart = rule.FREQ === 'YEARLY' && !rule.BYMONTH && !rule.BYMONTHDAY;
  const shift = shiftTowardsEnd(Math.max(start, wallDue));
  const dates = new RRule(
    {
      ...RRule.parseString(printRule(endless)),
      dtstart: new Date(start + shift),
      // The library skips a month that lacks the day, so it is asked for each last day too.
      ...(days && { bymonthday: [...days, -1] }),
      ...(days && isYearlyOnStart && { bymonth: new Date(start).getUTCMonth() + 1 }),
    },
    true,
  );

  const found: number[] = [];
  let left = Number(COUNT ?? Infinity) - 1;
  const { occurrences } = LIMITS.recurrence;
  dates.all((date, passed) => {
    if (passed > occurrences) refuseRule(`it may run for up to ${occurrences} occurrences`);
    const wall = date.getTime() - shift;
    if (wall <= start || (days && !fallsOn(days, date))) return true;
    if (left-- <= 0) return false;
    if (wall > wallDue) found.push(wall);
    return found.length === 0;
  });
  const [wall] = found;
  if (wall === undefined) return null;
  const instant = fromWallClock(wall, zone);
  if (UNTIL && (UNTIL.endsWith('Z') ? instant : wall) > parseStamp(UNTIL)) return null;
  return new Date(instant + due.getUTCMilliseconds()).toISOString();
}

/** The days of the month that a rule names or implies, if some months lack one of them. */
function daysOfMonth(rule: Rule, start: Date): number[] | null {
  if (rule.FREQ !== 'MONTHLY' && rule.FREQ !== 'YEARLY') return null;
  if (['BYDAY', 'BYSETPOS', 'BYYEARDAY', 'BYWEEKNO'].some((name) => rule[name])) return null;
  const days = rule.BYMONTHDAY?.split(',').map(Number) ?? [start.getUTCDate()];
  return days.some((day) => day > 28) ? days : null;
}

function fallsOn(days: number[], date: Date): boolean {
  const isLast = new Date(date.getTime() + DAY_MS).getUTCDate() === 1;
  return !isLast || days.some((day) => day === -1 || day >= date.getUTCDate());
}
