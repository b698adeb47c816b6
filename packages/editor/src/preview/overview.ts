import { countWords, outlineOf, type ParsedNote } from '@shn/markdown';
import type { Overview } from '../contract';

/** Makes overviews of one note's versions, counting only the blocks that are new. */
export function createOverviewer(): (note: ParsedNote) => Overview {
  let counts = new Map<string, number>();
  return (note) => {
    const counted = note.blocks.map(
      (block) => [block.source, counts.get(block.source) ?? countWords(block)] as const,
    );
    counts = new Map(counted);
    return {
      headings: outlineOf(note),
      words: counted.reduce((sum, [, words]) => sum + words, 0),
    };
  };
}
