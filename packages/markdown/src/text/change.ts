const isLowSurrogate = (text: string, index: number) =>
  (text.charCodeAt(index) & 0xfc00) === 0xdc00;

/** Halves the stretch in question, as comparing strings is far quicker than looping over them. */
function sharedLength(limit: number, isSame: (start: number, end: number) => boolean): number {
  let [low, high] = [0, limit];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isSame(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The one replacement that turns `before` into `after`. It never splits a surrogate pair. */
export function changeBetween(
  before: string,
  after: string,
): { from: number; to: number; insert: string } {
  const shorter = Math.min(before.length, after.length);
  let from = sharedLength(
    shorter,
    (start, end) => before.slice(start, end) === after.slice(start, end),
  );
  if (from > 0 && isLowSurrogate(before, from)) from--;

  const fromEnd = (text: string, start: number, end: number) =>
    text.slice(text.length - end, text.length - start);
  const growth = after.length - before.length;
  let to =
    before.length -
    sharedLength(
      shorter - from,
      (start, end) => fromEnd(before, start, end) === fromEnd(after, start, end),
    );
  if (isLowSurrogate(before, to)) to++;
  return { from, to, insert: after.slice(from, to + growth) };
}
