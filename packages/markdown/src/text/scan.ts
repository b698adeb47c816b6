// Patterns are strings, since the phone's Babel preset rewrites the named groups of a literal.
// Lengths are bounded so that marks that never close cost no more than linear time.
const FENCED_CODE = '^[ \\t>]*(?<fence>`{3,}|~{3,})[^`\\n]*$[^]*?(?:^[ \\t>]*\\k<fence>|(?![^]))';
const INLINE_CODE = '``[^\\n]{1,1000}?``|`[^`\\n]{1,1000}`';
const ESCAPED = '\\\\[[\\]`#\\\\]';

/**
 * An expression for `matchesIn` that finds these patterns. Code and escapes are matched too, only so
 * that the scan steps over them: tell the matches apart by named groups.
 */
export function outsideCode(...patterns: string[]): RegExp {
  return new RegExp([FENCED_CODE, INLINE_CODE, ESCAPED, ...patterns].join('|'), 'gm');
}
