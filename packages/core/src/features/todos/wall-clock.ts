import { DAY_MS } from '../../model';

// A wall-clock time is what clocks in some zone show, held as if it were a time in UTC.

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Throws a `RangeError` for a zone that the device does not know. */
export function toWallClock(instant: number, timeZone: string): number {
  const parts = new Intl.DateTimeFormat('en-US', {
    ...{ timeZone, hourCycle: 'h23', year: 'numeric', month: 'numeric', day: 'numeric' },
    ...{ hour: 'numeric', minute: 'numeric', second: 'numeric' },
  }).formatToParts(instant);
  const read = (name: string) => Number(parts.find(({ type }) => type === name)?.value);
  const day = Date.UTC(read('year'), read('month') - 1, read('day'));
  const seconds = (read('hour') * 60 + read('minute')) * 60 + read('second');
  return day + seconds * 1000 + new Date(instant).getUTCMilliseconds();
}

/** As RFC 5545 has it, a time that occurs twice is the first, and a skipped one moves forward. */
export function fromWallClock(wall: number, timeZone: string): number {
  const byOffsetAt = (instant: number) => wall - (toWallClock(instant, timeZone) - instant);
  const [before, after] = [byOffsetAt(wall - DAY_MS), byOffsetAt(wall + DAY_MS)];
  return [before, after].find((instant) => toWallClock(instant, timeZone) === wall) ?? before;
}
