const isLowSurrogate = (text: string, index: number) =>
  (text.charCodeAt(index) & 0xfc00) === 0xdc00;

/** The one replacement that turns `before` into `after`. It never splits a surrogate pair. */
export function changeBetween(
  before: string,
  after: string,
): { from: number; to: number; insert: string } {
  const shorter = Math.min(before.length, after.length);
  let from = 0;
  while (from < shorter && before.charCodeAt(from) === after.charCodeAt(from)) from++;
  if (from > 0 && isLowSurrogate(before, from)) from--;

  const growth = after.length - before.length;
  let to = before.length;
  while (
    to > from &&
    to + growth > from &&
    before.charCodeAt(to - 1) === after.charCodeAt(to - 1 + growth)
  )
    to--;
  if (isLowSurrogate(before, to)) to++;
  return { from, to, insert: after.slice(from, to + growth) };
}
