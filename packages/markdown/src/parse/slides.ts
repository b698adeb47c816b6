import type { Block } from './blocks';
import { inReadingOrder, type ParsedNote } from './note';

/** Directly under a line of text, three dashes would make it a heading. Here they end the slide. */
const UNDERLINE = /\n---\s*$/;

/** The blocks between a note's `---` lines, each slide with the footnotes that it cites. */
export function splitSlides({ blocks, definitions }: ParsedNote): Block[][] {
  const slides: Block[][] = [[]];
  for (const block of blocks) {
    if (block.kind === 'front-matter' || block.kind === 'footnote' || block.links) continue;
    if (block.kind === 'rule' && block.source.includes('---')) {
      slides.push([]);
    } else if (block.kind === 'heading' && UNDERLINE.test(block.source)) {
      slides.at(-1)?.push({ ...block, kind: 'other', source: block.source.replace(UNDERLINE, '') });
      slides.push([]);
    } else {
      slides.at(-1)?.push(block);
    }
  }
  const footnotes = new Map(
    blocks.filter(({ kind }) => kind === 'footnote').map((block) => [block.footnotes[0], block]),
  );
  return slides
    .filter((slide) => slide.length > 0)
    .map((slide) => {
      const cited = new Set(slide.flatMap((block) => block.footnotes));
      return inReadingOrder(
        [...slide, ...[...cited].flatMap((label) => footnotes.get(label) ?? [])],
        definitions,
      );
    });
}
