/** One seed, such as `417`, or a range, such as `1-2000`. */
export function parseSeeds(range: string): number[] {
  const [first = NaN, last = first] = range.split('-').map(Number);
  if (!(first <= last)) throw new Error(`Not a seed or a range of seeds: ${range}`);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
