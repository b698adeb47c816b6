import { LIMITS } from '@shn/protocol';
import { DAY_MS, HOUR_MS } from '../../model';
import { surelyDaysBefore } from '../../store/steady-time';

/** Its times are steady ones. */
export interface VersionSummary {
  id: number;
  noteId: string;
  replacedAt: string;
  /** When text that this version holds was last removed from the note. */
  removedAt: string | null;
  length: number;
}

/** Of the versions older than `age`, the fullest of each `period` is kept. */
const THINNING = [
  { age: 30 * DAY_MS, period: 7 * DAY_MS },
  { age: DAY_MS, period: DAY_MS },
  { age: HOUR_MS, period: HOUR_MS / 2 },
];

/** The versions to drop. One that holds removed text stays for as long as Trash would keep it. */
export function thinOut(versions: VersionSummary[], now: string): VersionSummary[] {
  const cutoff = surelyDaysBefore(now, LIMITS.trashDays);
  const periods = new Set<string>();
  return versions
    .filter(({ removedAt }) => removedAt === null || removedAt < cutoff)
    .sort((a, b) => b.length - a.length || a.id - b.id)
    .filter(({ noteId, replacedAt }) => {
      const time = Date.parse(replacedAt);
      const period = THINNING.find(({ age }) => Date.parse(now) - time >= age)?.period;
      if (!period) return false;
      const key = `${noteId} ${period} ${Math.floor(time / period)}`;
      const isTaken = periods.has(key);
      periods.add(key);
      return isTaken;
    });
}
