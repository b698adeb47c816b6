// The one rule for what a `#tag` is. The editor and the renderer ask `tagAt` wherever their parsers
// find prose; `findTags` finds the prose itself, without a parser.
import { matchesIn } from './matches';
import { proseIn } from './prose';
import type { TextRange } from './terms';

/** Anything but spaces and punctuation, so that every alphabet and emoji count; also `-` and `_`. */
const CHARACTER = String.raw`[^\s!-,./:-@[-^\x60{-~¡«»¿،؛؟।\u2000-\u200b\u200e-\u206f\u3000-\u3003\u3008-\u3011\uff01-\uff0f\uff1a-\uff20]`;
const TAG = new RegExp(`^#(?!\\ufe0f)(${CHARACTER}+(?:/${CHARACTER}+)*)`);
const TYPED_TAG = new RegExp(`#(?:${CHARACTER}|/)*$`);
/** A space, or a mark that opens emphasis or a table's cell. */
const OPENER = /(?:^|[\s*_~]|(?<!\[)\||==)$/;
const LONGEST_NAME = 255;

/** The name of the tag that `text` starts with. `before` ends in the two characters that precede it. */
export function tagAt(text: string, before: string): string | undefined {
  if (!text.startsWith('#') || !OPENER.test(before.slice(-2))) return undefined;
  const written = TAG.exec(text.slice(0, LONGEST_NAME + 2))?.[1] ?? '';
  // A last underscore closes emphasis.
  const name = written.replace(/[_/]+$/, '');
  return written.length <= LONGEST_NAME && /[^\d_/-]/.test(name) ? name : undefined;
}

export const canBeInText = (name: string): boolean => tagAt(`#${name}`, '') === name;

/** What follows the `#`, if `text` ends in what may yet become a tag. */
export function tagBeingTyped(text: string): string | undefined {
  const end = text.slice(-LONGEST_NAME - 3);
  const typed = TYPED_TAG.exec(end);
  return typed && OPENER.test(end.slice(0, typed.index)) ? typed[0].slice(1) : undefined;
}

// Lengths are bounded so that marks that never close cost no more than linear time.
const HASH_OR_NOT_PROSE = new RegExp(
  [
    '#',
    String.raw`\\[^]`,
    '(`{1,20})(?!`)[^]{0,2000}?[^`]\\1(?!`)|`+',
    String.raw`(?<![A-Za-z\d=$])\$(?:\$[^$]{1,2000}\$\$|(?![\s$])(?:[^$\\\n\x60]|\\.){1,1000}(?<!\s)\$(?![\w$\x7b]))`,
    String.raw`\[\[(?![\s|])[^[\]\n]{1,1000}\]\]`,
    String.raw`\[(?:[^[\]]|\[[^[\]]{0,300}\]){0,1000}\]\((?:[^()\n]|\([^()\n]{0,300}\)){0,2000}\)`,
    String.raw`<(a|code|kbd)(?:\s[^<>]{0,1000})?>[^]{0,1000}?</\2>|<!--[^]{0,2000}?-->|<[a-z][^<>]{0,1000}>`,
    String.raw`(?:https?://|www\.)[^\s<]+`,
  ].join('|'),
  'gi',
);
const QUOTE_MARKS = /(?:^|\n)[ >]*$/;
const LONGEST_QUOTE_MARKS = 40;
const POSSIBLE_TAG = /(?:^|[\s*_~|>=])#[^\s#]/;

export interface TagSpan extends TextRange {
  /** Without the `#`, which the range includes. */
  name: string;
}

const mayHoldTags = (text: string) => text.includes('#') && POSSIBLE_TAG.test(text);

/** Every tag in a note's text, in order. */
export function findTags(markdown: string): TagSpan[] {
  if (!mayHoldTags(markdown)) return [];
  const spans: TagSpan[] = [];
  for (const { from, to } of proseIn(markdown)) {
    const text = markdown.slice(from, to);
    if (!mayHoldTags(text)) continue;
    for (const { 0: found, index } of matchesIn(text, HASH_OR_NOT_PROSE)) {
      if (found !== '#') continue;
      const before = text.slice(Math.max(0, index - LONGEST_QUOTE_MARKS), index);
      const name = tagAt(text.slice(index), before.replace(QUOTE_MARKS, ' '));
      if (name) spans.push({ name, from: from + index, to: from + index + 1 + name.length });
    }
  }
  return spans;
}

/**
 * Gives each tag the name that `nameFor` answers. Null removes it: whole from the end of a line, and
 * only its `#` from within a sentence, which keeps the word.
 */
export function rewriteTags(markdown: string, nameFor: (name: string) => string | null): string {
  const spans = findTags(markdown).map((span) => ({ ...span, next: nameFor(span.name) }));
  let text = markdown;
  for (const { from, to, name, next } of spans.reverse()) {
    if (next === name) continue;
    const [before, after] = [text.slice(0, from), text.slice(to)];
    if (next !== null) text = `${before}#${next}${after}`;
    else if (!/^(?:[ \t]+#[^\s#]+)*[ \t\r]*(?:\n|$)/.test(after)) text = before + name + after;
    else text = joinAround(before, after);
  }
  return text;
}

/** Closes the gap that a tag has left at the end of a line, and drops a line that held nothing else. */
function joinAround(before: string, after: string): string {
  const lineStart = before.lastIndexOf('\n') + 1;
  const [head, rest] = [before.slice(lineStart), after.replace(/^[ \t]+/, '')];
  if (rest.startsWith('#')) return before + rest;
  if (!head.trim()) return before.slice(0, lineStart) + rest.replace(/^\r?\n/, '');
  // An empty item or task keeps the space that makes it one.
  return /^[\s>]*(?:[-*+]|\d+[.)])(?: \[.\])? $/.test(head)
    ? before + after
    : before.trimEnd() + after;
}
