/**
 * Each match of a global pattern, as `matchAll` would give them. Hermes's own `matchAll` leaves out
 * the named groups, and compiles the pattern again on every call.
 */
export function* matchesIn(text: string, pattern: RegExp): Generator<RegExpExecArray> {
  if (!pattern.global) throw new TypeError('The pattern must be global');
  // Set before each search, since the caller may use the same pattern between two matches.
  for (let position = 0; position <= text.length;) {
    pattern.lastIndex = position;
    const match = pattern.exec(text);
    pattern.lastIndex = 0;
    if (!match) return;
    yield match;
    position = match.index + (match[0].length || widthAt(text, match.index));
  }
}

const widthAt = (text: string, index: number) => ((text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1);
