import { matchesIn } from '@shn/markdown/text';

const LINES = /\n{0,3}^(- Completed: due \d{4}-\d\d-\d\d \d\d:\d\d)$/gm;

export interface Span {
  from: number;
  to: number;
}

/** The line names the occurrence and not the moment, so two devices that tick it write one text. */
export function withCompletion(body: string, wallDue: Date): string {
  const line = `- Completed: due ${wallDue.toISOString().slice(0, 16).replace('T', ' ')}`;
  if (body.includes(line)) return body;
  const text = body.trimEnd();
  const gap = /(?:^|\n)- Completed: .*$/.test(text) ? '\n' : '\n\n';
  return `${text && text + gap}${line}\n`;
}

/**
 * The completions that a merge has logged again, each with the line ends before it. The first
 * always stays, so devices that tidy apart never remove them all. So do those that a side repeats.
 */
export function findDoubledCompletions(merged: string, sides: string[]): Span[] {
  const intended = new Set(sides.flatMap(findRepeats).map(({ line }) => line));
  return findRepeats(merged).filter(({ line }) => !intended.has(line));
}

function findRepeats(body: string): (Span & { line: string })[] {
  const seen = new Set<string>();
  return [...matchesIn(body, LINES)].flatMap(({ 0: whole, 1: line = '', index }) => {
    if (seen.has(line)) return { line, from: index, to: index + whole.length };
    seen.add(line);
    return [];
  });
}
