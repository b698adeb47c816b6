/** Undefined for zero, which sources use for "unset", and for what no calendar here can hold. */
export function timeFromEpoch(milliseconds: number | undefined): string | undefined {
  const time = new Date(milliseconds || NaN);
  const year = time.getUTCFullYear();
  return year >= 1000 && year <= 9999 ? time.toISOString() : undefined;
}

const ISO_TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)(?:\.(\d+))?)?)? ?(Z|[+-]\d\d:?\d\d)?$/;

/**
 * Reads the forms of ISO 8601 that notes apps write; one with no zone is local time. Forms such as
 * 01/02/2024 are ambiguous, and are not guessed at.
 */
export function parseTime(text: string | undefined): string | undefined {
  const match = ISO_TIME.exec(text?.trim() ?? '');
  if (!match) return undefined;
  const [, year, month, day, hour = '00', minute = '00', second = '00', fraction = '', zone = ''] =
    match;
  const date = [year, month, day].join('-');
  if (!isCalendarDate(date)) return undefined;
  const clock = `${hour}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  return timeFromEpoch(Date.parse(`${date}T${clock}${zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`));
}

/** Whether this is a YYYY-MM-DD that exists. */
export function isCalendarDate(text: string): boolean {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}
