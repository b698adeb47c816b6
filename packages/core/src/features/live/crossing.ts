// A live edit travels as a few characters, which is right as long as the receiver's lines are the
// sender's. When two edits of one place cross on the way, as on a stalled connection, the devices
// exchange their whole documents instead, and merge them as sync would.
import { changeBetween } from '@shn/markdown/text';

/** Enough characters to know a place by, while others type further along the line. */
const CONTEXT = 16;

/** Gives the first and the last line their line ends, and tells the end of the text from a line's. */
const framed = (body: string) => `\n${body}\n\0\n`;

/**
 * The pieces of text that an edit relies on: what surrounds it, and the whole lines from which it
 * removes something, or else the start of the line that it adds to.
 */
export function footingOf(before: string, after: string): string[] {
  const text = framed(before);
  const { from, to } = changeBetween(text, framed(after));
  const start = Math.max(text.lastIndexOf('\n', from - 1), 0);
  const end = text.indexOf('\n', to) + 1;
  return [
    text.slice(start, from < to ? end : Math.min(end, start + CONTEXT)),
    text.slice(Math.max(from - CONTEXT, 0), to + CONTEXT),
  ];
}

export function hasFooting(body: string, footing: string[]): boolean {
  const text = framed(body);
  return footing.every((piece) => text.includes(piece));
}
