import { Marked, type Token, type TokenizerExtension, Tokenizer } from 'marked';
import { MARKDOWN_LIMITS } from './limits';
import {
  ADDRESS_BEFORE_CJK,
  BLOCK_ID,
  CALLOUT_HEAD,
  COMMENT,
  DISPLAY_FORMULA,
  FOOTNOTE_REFERENCE,
  HIGHLIGHT,
  INLINE_FORMULA,
  matchCjkEmphasis,
  mayOpenAfter,
  WIKI_LINK,
} from './patterns';
import { matchesIn } from '../text/matches';
import { tagAt } from '../text/tags';

export interface NoteTokens {
  formula: { tex: string; isDisplay: boolean };
  highlight: { tokens: Token[] };
  wikiLink: { isEmbed: boolean; title: string; heading?: string; label?: string };
  tag: { name: string };
  comment: object;
  footnoteReference: { label: string };
  footnote: { label: string; tokens: Token[] };
  callout: { kind: string; fold: string; title: Token[]; tokens: Token[] };
}

function token<Type extends keyof NoteTokens>(type: Type, raw: string, fields: NoteTokens[Type]) {
  return { type, raw, ...fields };
}

/** How far ahead to look for a block that ends a paragraph, so that parsing stays linear. */
const LOOKAHEAD = 2000;
const FORMULA_BLOCK = /^ {0,3}\$\$(?<tex>(?:[^$\\\n]|\\[^]|\n(?![ \t]*\n))+)\$\$[ \t]*(?:\n|$)/;
const FOOTNOTE = /^\[\^(?<label>[^\s[\]]+)\]:[ \t]*(?<text>.*(?:\n+(?: {2}|\t).*)*)/;
/** Text up to the next possible mark. A long run ends early, which also keeps parsing linear. */
const PLAIN_TEXT = /^[^]{0,400}?(?=[$^#]|==|%%|!?\[)|^[^]{400,}?(?=[\s$^#=%![])/;
const CALLOUT = /^ {0,3}> ?\[!.*(?:\n {0,3}>.*)*/;

const formulaBlock: TokenizerExtension = {
  name: 'formulaBlock',
  level: 'block',
  // Also looks out for footnotes, so that the paragraph is scanned once.
  start(source) {
    for (const { index } of matchesIn(source.slice(0, LOOKAHEAD), /\n(?=\n| {0,3}\$\$|\[\^)/g)) {
      const rest = source.slice(index + 1);
      if (rest.startsWith('\n')) return undefined;
      if (FORMULA_BLOCK.test(rest) || FOOTNOTE.test(rest)) return index + 1;
    }
  },
  tokenizer(source) {
    const match = FORMULA_BLOCK.exec(source);
    if (match?.groups?.tex)
      return token('formula', match[0], { tex: match.groups.tex, isDisplay: true });
  },
};

const footnote: TokenizerExtension = {
  name: 'footnote',
  level: 'block',
  tokenizer(source) {
    const match = FOOTNOTE.exec(source);
    if (!match) return;
    const { label = '', text = '' } = match.groups ?? {};
    const tokens = this.lexer.blockTokens(text.replace(/^(?: {2,4}|\t)/gm, ''));
    return token('footnote', match[0], { label, tokens });
  },
};

/** On lines of its own a comment may hold other blocks, as the settings of a Kanban note do. */
const commentBlock: TokenizerExtension = {
  name: 'commentBlock',
  level: 'block',
  tokenizer(source) {
    const raw = COMMENT.exec(source)?.[0];
    if (raw && (source[raw.length] ?? '\n') === '\n') return token('comment', raw, {});
  },
};

const callout: TokenizerExtension = {
  name: 'callout',
  level: 'block',
  tokenizer(source) {
    const raw = CALLOUT.exec(source)?.[0] ?? '';
    const [first = '', ...rest] = raw.replace(/^ {0,3}> ?/gm, '').split('\n');
    const head = CALLOUT_HEAD.exec(first);
    if (!head) return;
    const { type: kind = '', fold = '' } = head.groups ?? {};
    const title =
      first.slice(head[0].length) || kind.charAt(0).toUpperCase() + kind.slice(1).toLowerCase();
    const tokens = this.lexer.blockTokens(rest.join('\n'));
    return token('callout', raw, { kind, fold, title: this.lexer.inline(title), tokens });
  },
};

const inline: TokenizerExtension = {
  name: 'inline',
  level: 'inline',
  start: (source) => PLAIN_TEXT.exec(source)?.[0].length,
  tokenizer(source, before) {
    const link = WIKI_LINK.exec(source);
    if (link?.groups) {
      const { embed, title = '', heading, label } = link.groups;
      return token('wikiLink', link[0], { isEmbed: !!embed, title: title.trim(), heading, label });
    }
    const reference = FOOTNOTE_REFERENCE.exec(source);
    if (reference?.groups?.label)
      return token('footnoteReference', reference[0], { label: reference.groups.label });

    const { inLink, inRawBlock } = this.lexer.state;
    const name = !inLink && !inRawBlock && tagAt(source, before.at(-1)?.raw ?? '');
    if (name) return token('tag', `#${name}`, { name });

    const previous = before.at(-1)?.raw.at(-1) ?? '';
    const blockId = !previous.trim() && BLOCK_ID.exec(source);
    if (blockId) return token('comment', blockId[0], {});
    const emphasis = matchCjkEmphasis(source, previous);
    if (emphasis?.groups) {
      const { mark = '', inner = '' } = emphasis.groups;
      const type = mark === '~~' ? 'del' : mark === '**' ? 'strong' : 'em';
      return { type, raw: emphasis[0], text: inner, tokens: this.lexer.inlineTokens(inner) };
    }

    const display = DISPLAY_FORMULA.exec(source);
    const formula = display ?? INLINE_FORMULA.exec(source);
    const mayOpen = () => mayOpenAfter(previous);
    if (formula?.groups?.tex && mayOpen())
      return token('formula', formula[0], { tex: formula.groups.tex, isDisplay: !!display });
    const comment = COMMENT.exec(source);
    if (comment && mayOpen()) return token('comment', comment[0], {});
    const highlight = HIGHLIGHT.exec(source);
    if (highlight?.groups?.text && mayOpen())
      return token('highlight', highlight[0], {
        tokens: this.lexer.inlineTokens(highlight.groups.text),
      });
  },
};

/** A parser for the whole syntax. `first` is tried at the start of each block, before all else. */
export function createParser(...first: TokenizerExtension[]): Marked {
  return new Marked({
    gfm: true,
    breaks: true,
    extensions: [formulaBlock, footnote, commentBlock, callout, inline, ...first],
    tokenizer: {
      // One tilde means "about", as in ~5~10 minutes.
      del(source, ...rest) {
        return source.startsWith('~~')
          ? Tokenizer.prototype.del.call(this, source, ...rest)
          : undefined;
      },
      url(source) {
        const address = ADDRESS_BEFORE_CJK.exec(source)?.[0];
        return address ? Tokenizer.prototype.url.call(this, address) : false;
      },
      table(source) {
        const [text = '', , rule = ''] = this.rules.block.table.exec(source) ?? [];
        const cells = (rule.match(/-+/g)?.length ?? 0) * text.split('\n').length;
        // False hands over to the usual reader.
        return cells > text.length * MARKDOWN_LIMITS.cellsPerCharacter ? undefined : false;
      },
    },
  });
}
