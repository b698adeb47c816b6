import { type MarkedExtension, type Parser, Renderer, type RendererExtension } from 'marked';
import type { Definitions } from '../parse/note';
import type { NoteTokens } from '../syntax/extensions';
import { MARKDOWN_LIMITS } from '../syntax/limits';
import { calloutHue, slugOf, taskStateOf } from '../syntax/patterns';
import { percentDecoded } from '../text/percent';
import { snippetOf } from '../text/snippet';
import { highlightCode } from './code';
import { escapeHtml } from './escape';

const BOX_ATTRIBUTES = {
  open: '',
  done: ' checked',
  started: ' data-state="started"',
  cancelled: ' data-state="cancelled"',
};

function rendererOf<Type extends keyof NoteTokens>(
  name: Type,
  render: (token: NoteTokens[Type], parser: Parser) => string,
): RendererExtension {
  return {
    name,
    renderer(token) {
      return render(token as typeof token & NoteTokens[Type], this.parser);
    },
  };
}

function formula({ tex, isDisplay }: NoteTokens['formula']): string {
  if (tex.length > MARKDOWN_LIMITS.formulaLength) return `<code>${escapeHtml(tex)}</code>`;
  return `<span class="formula${isDisplay ? ' formula-display' : ''}">${escapeHtml(tex.trim())}</span>`;
}

function wikiLink({ isEmbed, title, heading, label }: NoteTokens['wikiLink']): string {
  const text = escapeHtml(
    label ?? [title, ...(heading?.split('#') ?? [])].filter(Boolean).join(' › '),
  );
  const section = heading ? ` data-heading="${escapeHtml(heading)}"` : '';
  if (!title && !isEmbed) {
    const path = heading?.split('#') ?? [];
    return `<a href="#note-${slugOf(path.at(-1) ?? '')}"${path.length > 1 ? section : ''}>${text}</a>`;
  }
  return `<a data-title="${escapeHtml(title)}"${section}${isEmbed ? ' data-embed' : ''}>${text}</a>`;
}

/** It has no address, so it leads nowhere until the app makes it a link. */
function tag({ name }: NoteTokens['tag']): string {
  return `<a class="hashtag" data-tag="${escapeHtml(name)}">#${escapeHtml(name)}</a>`;
}

function callout({ kind, fold, title, tokens }: NoteTokens['callout'], parser: Parser): string {
  const [box, head] = fold ? ['details', 'summary'] : ['div', 'div'];
  return `<${box} class="callout hue-${calloutHue(kind)}"${fold === '+' ? ' open' : ''}><${head} class="callout-title">${parser.parseInline(title)}</${head}>${parser.parse(tokens)}</${box}>\n`;
}

/** How one block's tokens become HTML, which has yet to be sanitised. */
export function markupFor({ footnotes, anchors }: Definitions): MarkedExtension {
  const numberOf = (label: string) => footnotes[label] ?? 0;
  let tasks = 0;
  return {
    extensions: [
      rendererOf('formula', formula),
      rendererOf('wikiLink', wikiLink),
      rendererOf('tag', tag),
      rendererOf('callout', callout),
      rendererOf('comment', () => ''),
      rendererOf('highlight', ({ tokens }, parser) => `<mark>${parser.parseInline(tokens)}</mark>`),
      rendererOf('footnoteReference', ({ label }) => {
        const number = numberOf(label);
        if (!number) return escapeHtml(`[^${label}]`);
        return `<sup><a id="note-cite-${number}" href="#note-footnote-${number}">${number}</a></sup>`;
      }),
      rendererOf('footnote', ({ label, tokens }, parser) => {
        const number = numberOf(label);
        return `<div class="footnote" id="note-footnote-${number}"><a href="#note-cite-${number}">${number || escapeHtml(label)}.</a><div>${parser.parse(tokens)}</div></div>\n`;
      }),
    ],
    renderer: {
      code({ text, lang = '' }) {
        const language = lang.split(/\s/)[0]?.toLowerCase() ?? '';
        if (language === 'math') return formula({ tex: text, isDisplay: true });
        if (language === 'mermaid') return `<pre class="diagram">${escapeHtml(text)}</pre>\n`;
        const named = language && ` class="language-${escapeHtml(language)}"`;
        return `<pre><code${named}>${highlightCode(text, language)}</code></pre>\n`;
      },
      heading({ depth, text, tokens }) {
        const slug = slugOf(snippetOf(`# ${text}`));
        const id = anchors[slug] ? ` id="note-${slug}"` : '';
        return `<h${depth}${id}>${this.parser.parseInline(tokens)}</h${depth}>\n`;
      },
      link({ href, tokens }) {
        return (
          href.startsWith('#') &&
          `<a href="#note-${slugOf(percentDecoded(href))}">${this.parser.parseInline(tokens)}</a>`
        );
      },
      // Obsidian gives a picture its width as `![name|300](…)`.
      image({ href, text }) {
        const [, name = '', width] = /^([^|]*?)\\?\|\s*(\d+)(?:x\d+)?\s*$/.exec(text) ?? [];
        return (
          !!width && `<img src="${escapeHtml(href)}" alt="${escapeHtml(name)}" width="${width}">`
        );
      },
      checkbox({ raw }) {
        return `<input type="checkbox" data-task="${tasks++}"${BOX_ATTRIBUTES[taskStateOf(raw)]} disabled>`;
      },
      listitem({ task, tokens }) {
        return task && `<li class="task">${this.parser.parse(tokens)}</li>\n`;
      },
      table(token) {
        return `<div class="table-frame">${Renderer.prototype.table.call(this, token)}</div>\n`;
      },
    },
  };
}
