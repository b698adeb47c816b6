/** The part of a note that is never merged silently. */
export interface NoteText {
  title: string;
  body: string;
}

export function sameText(a: NoteText, b: NoteText): boolean {
  return a.title === b.title && a.body === b.body;
}

/** The title of whichever side changed it. If both did, it is `preferred`. */
export function mergeTitles(base: string | undefined, preferred: string, other: string): string {
  return preferred === base ? other : preferred;
}

export function withUnixLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
