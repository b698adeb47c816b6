import { addDays, isRealDay, localDate, startOfDay } from '../../model';

/** Days on the device's calendar: from the first, up to but not including the second. */
type Days = [first: string, after: string];

const [EARLIEST, LATEST] = ['1000-01-01', '9999-01-01'];
const NAMED: Record<string, string> = { week: '7d', month: '30d', year: '365d' };
const DAYS_IN: Record<string, number> = { d: 1, w: 7, m: 30, y: 365 };

/** The instants that a value of `created:` or `updated:` spans. Null if it is not a period. */
export function parsePeriod(text: string, now: Date): [from: string, before: string] | null {
  const days = parseRange(text.toLowerCase(), localDate(now));
  return days && [startOfDay(days[0]).toISOString(), startOfDay(days[1]).toISOString()];
}

function parseRange(text: string, today: string): Days | null {
  const [, start, end] = /^(.*?)\.\.(.*)$/.exec(text) ?? [];
  if (start !== undefined) {
    const first = start ? parseDays(start, today)?.[0] : EARLIEST;
    const after = end ? parseDays(end, today)?.[1] : LATEST;
    return first && after ? [first, after] : null;
  }
  const [, comparison = '', value = ''] = /^([<>]=?)?(.*)$/.exec(text) ?? [];
  const days = parseDays(value, today);
  if (!days || !comparison) return days;
  if (comparison === '>' || comparison === '>=') return [days[comparison === '>' ? 1 : 0], LATEST];
  return [EARLIEST, days[comparison === '<' ? 0 : 1]];
}

function parseDays(text: string, today: string): Days | null {
  if (text === 'today') return [today, addDays(today, 1)];
  if (text === 'yesterday') return [addDays(today, -1), today];
  const [, count, unit = ''] = /^-?(\d{1,3})([dwmy])$/.exec(NAMED[text] ?? text) ?? [];
  if (count) return [addDays(today, -Number(count) * (DAYS_IN[unit] ?? 1)), addDays(today, 1)];

  const [, year, month, day] = /^([1-8]\d{3})(?:-?(\d\d)(?:-?(\d\d))?)?$/.exec(text) ?? [];
  const first = `${year}-${month ?? '01'}-${day ?? '01'}`;
  if (!year || !isRealDay(first)) return null;
  if (day) return [first, addDays(first, 1)];
  return [first, `${addDays(first, month ? 31 : 366).slice(0, 7)}-01`];
}
