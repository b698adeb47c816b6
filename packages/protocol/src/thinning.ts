// Devices and the server thin a note's history by this one rule, each by its own time.
import { LIMITS } from './limits';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export interface VersionSummary {
  /** Only versions of one group stand in for each other. */
  group: string;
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

/**
 * The versions to drop; of two equally full, the later in the list. One that holds removed text stays
 * for as long as Trash would keep it, and a day more in case the clock is wrong just now.
 */
export function thinOut<Version extends VersionSummary>(
  versions: Version[],
  now: string,
): Version[] {
  const cutoff = new Date(Date.parse(now) - (LIMITS.trashDays + 1) * DAY_MS).toISOString();
  const periods = new Set<string>();
  return versions
    .filter(({ removedAt }) => removedAt === null || removedAt < cutoff)
    .map((version, index) => ({ version, index }))
    .sort((a, b) => b.version.length - a.version.length || a.index - b.index)
    .map(({ version }) => version)
    .filter(({ group, replacedAt }) => {
      const time = Date.parse(replacedAt);
      const period = THINNING.find(({ age }) => Date.parse(now) - time >= age)?.period;
      if (!period) return false;
      const key = `${group} ${period} ${Math.floor(time / period)}`;
      const isTaken = periods.has(key);
      periods.add(key);
      return isTaken;
    });
}
