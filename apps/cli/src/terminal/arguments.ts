import { InvalidArgumentError } from 'commander';

/** A date alone, or a time with no zone, is local. */
export function parseTime(text: string): string {
  const [, date, time] = /^(\d{4}-\d\d-\d\d)(T.+)?$/.exec(text) ?? [];
  // A bare date would otherwise mean midnight in UTC, and 30 February would roll into March.
  const parsed = new Date(`${date}${time ?? 'T00:00'}`);
  if (date && !Number.isNaN(parsed.getTime()) && new Date(date).toISOString().startsWith(date)) {
    return parsed.toISOString();
  }
  throw new InvalidArgumentError('Expected an ISO date, such as 2027-03-02 or 2027-03-02T09:00Z.');
}

export function parseCount(text: string): number {
  if (/^\d{1,9}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected a whole number.');
}

export function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Expected a number from 0 to 65535.');
}
