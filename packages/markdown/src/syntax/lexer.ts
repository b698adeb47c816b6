import { Lexer, type MarkedOptions, type Token, type TokensList } from 'marked';
import { MARKDOWN_LIMITS } from './limits';
import { readTaskStates } from './task-states';
import { matchesIn } from '../text/matches';

const { nesting, marksPerParagraph } = MARKDOWN_LIMITS;
const MARK = /[*_~`<[@$]/g;

/** Reads any text on a bounded stack, and in time that grows in step with its length. */
export class BoundedLexer extends Lexer {
  private depth = 0;

  constructor(options: MarkedOptions) {
    super(options);
    if (this.options.tokenizer) readTaskStates(this.options.tokenizer);
  }

  override blockTokens(source: string, tokens?: TokensList, isClipped?: boolean): TokensList;
  override blockTokens(source: string, tokens?: Token[], isClipped?: boolean): Token[];
  override blockTokens(source: string, tokens: Token[] = [], isClipped?: boolean): Token[] {
    return this.nest(source, tokens, () => super.blockTokens(source, tokens, isClipped));
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    return this.nest(source, tokens, () => {
      for (const part of partsOf(source)) super.inlineTokens(part, tokens);
    });
  }

  private nest(source: string, tokens: Token[], read: () => void): Token[] {
    if (this.depth++ > nesting) tokens.push({ type: 'text', raw: source, text: source });
    else read();
    this.depth--;
    return tokens;
  }
}

/** Cuts at a line's end, or else between words, where markup is least likely to be open. */
function partsOf(text: string): string[] {
  if (text.length <= marksPerParagraph) return [text];
  const parts: string[] = [];
  let [from, marks] = [0, 0];
  for (const { index } of matchesIn(text, MARK)) {
    if (++marks <= marksPerParagraph) continue;
    const part = text.slice(from, index);
    const end = [part.lastIndexOf('\n'), part.lastIndexOf(' ')].find((at) => at > 0) ?? part.length;
    parts.push(part.slice(0, end));
    from += end;
    marks = 1 + (part.slice(end).match(MARK)?.length ?? 0);
  }
  return [...parts, text.slice(from)];
}
