import type { Block } from '../parse/blocks';
import { type Definitions, inReadingOrder, parseNote } from '../parse/note';
import { createParser } from '../syntax/extensions';
import { BoundedLexer } from '../syntax/lexer';
import { RIGHT_TO_LEFT } from '../syntax/patterns';
import { unescapeHtml } from './escape';
import { frontMatterHtml } from './front-matter';
import { markupFor } from './markup';
import { sanitise, type UrlOf } from './sanitise';

export interface RenderOptions {
  /** Must answer with safe HTML, as it runs after the sanitiser. Without it, formulas stay TeX. */
  renderFormula?: (tex: string, isDisplay: boolean) => string;
  urlOf?: UrlOf;
}

const FORMULA = /(<span class="formula( formula-display)?">)([^<]*)(?=<\/span>)/g;

function unsafeHtml({ kind, source }: Block, definitions: Definitions): string {
  const parser = createParser().use(markupFor(definitions));
  if (kind === 'front-matter')
    return frontMatterHtml(source, (link) => parser.parseInline(link, { async: false }));
  const lexer = new BoundedLexer(parser.defaults);
  // The note's own list is looked up, but never copied, walked or added to.
  lexer.tokens.links = new Proxy(lexer.tokens.links, {
    get: (own, label: string) => own[label] ?? definitions.links[label],
  });
  return parser.parser(lexer.lex(source));
}

/** Some of a note's blocks as HTML that is safe to put in a page. */
export function renderBlocks(
  blocks: Block[],
  definitions: Definitions,
  { renderFormula, urlOf }: RenderOptions = {},
): string {
  const html = blocks
    .map((block) => {
      const safe = sanitise(unsafeHtml(block, definitions), urlOf);
      return RIGHT_TO_LEFT.test(block.source) ? `<div dir="rtl">${safe}</div>` : safe;
    })
    .join('');
  if (!renderFormula) return html;
  return html.replace(
    FORMULA,
    (_, tag: string, display: string | undefined, tex: string) =>
      tag + renderFormula(unescapeHtml(tex), !!display),
  );
}

/** A note as HTML that is safe to put in a page. */
export function renderHtml(markdown: string, options?: RenderOptions): string {
  const { blocks, definitions } = parseNote(markdown);
  return renderBlocks(inReadingOrder(blocks, definitions), definitions, options);
}
