/**
 * From 1 to `usual`, and those that once failed, unless `SHN_SEEDS=1-2000` asks for more stories or
 * `SHN_SEEDS=417` for one.
 */
export function seedsUpTo(usual: number, onceFailed: number[] = []): number[] {
  const [first = 1, last = first] = (process.env.SHN_SEEDS ?? `1-${usual}`).split('-').map(Number);
  const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return process.env.SHN_SEEDS ? seeds : [...seeds, ...onceFailed];
}
