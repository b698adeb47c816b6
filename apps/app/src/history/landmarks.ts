const MOST_IN_A_MENU = 60;
const MINUTE_MS = 60_000;
const PERIODS = [MINUTE_MS, 60 * MINUTE_MS, 24 * 60 * MINUTE_MS, 7 * 24 * 60 * MINUTE_MS];

/**
 * Few enough versions for a menu: all of them, or else the newest of each minute, hour, day or week.
 * The arrows step through those between.
 */
export function landmarksAmong<Version extends { editedAt: string }>(all: Version[]): Version[] {
  let versions = all;
  for (const period of PERIODS) {
    if (versions.length <= MOST_IN_A_MENU) break;
    const periodOf = (version?: Version) =>
      Math.floor(Date.parse(version?.editedAt ?? '') / period);
    versions = all.filter((version, index) => periodOf(version) !== periodOf(all[index - 1]));
  }
  return versions;
}
