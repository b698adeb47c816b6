import { DAY_MS } from '../model';
import { DeviceValue } from './device-value';
import type { Transaction } from './transaction';

/** The steady time, and what the clock showed then. */
const lastReading = new DeviceValue<{ steady: string; clock: string }>('steadyTime');

/**
 * The time by which things expire on this device. It follows the clock, but moves a day at most from
 * one reading to the next. So a clock that is a year out moves it by a day, and correcting the clock
 * takes that day back. For someone who comes once a week it runs slow, and things are kept for longer.
 */
export async function readSteadyTime(tx: Transaction): Promise<string> {
  const last = await lastReading.get(tx);
  if (last?.clock === tx.now) return last.steady;
  const step = last ? tx.time.getTime() - Date.parse(last.clock) : 0;
  const believed = Math.max(-DAY_MS, Math.min(step, DAY_MS));
  const steady = new Date(Date.parse(last?.steady ?? tx.now) + believed).toISOString();
  await lastReading.set(tx, { steady, clock: tx.now });
  return steady;
}

/** What is older than this has had its `days`, even if the clock is wrong just now. */
export function surelyDaysBefore(steadyTime: string, days: number): string {
  return new Date(Date.parse(steadyTime) - (days + 1) * DAY_MS).toISOString();
}
