import { indexableText } from './indexable-text';

/** An FTS5 query for notes that hold a word starting with each typed one. Nothing is syntax. */
export function matchExpression(typed: string): string {
  const words = typed.split(/[\s\0]+/).filter((word) => /[\p{L}\p{N}]/u.test(word));
  return words.map((word) => `"${indexableText(word).replaceAll('"', '""')}"*`).join(' ') || '""';
}
