import type { Completion, CompletionContext, CompletionResult } from '@codemirror/autocomplete';
import type { ChangeSpec, Extension } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { type ParsedNote, parseNote } from '@shn/markdown';
import { linkTo } from '@shn/markdown/text';
import type { EditorHost, EditorLabels } from '../../contract';
import { completing, pick } from '../completion';
import { isInCode } from '../language';
import { blocksIn, headingsIn } from './places';

const OPEN = '[[';
const CLOSE = ']]';
const MOST_PLACES = 50;
/** A title with one of these characters cannot stand between the brackets. */
const UNLINKABLE = /[[\]|#]/;

interface Choice {
  /** The link, given what stood between the cursor and the closing brackets. */
  linkWith: (rest: string) => string;
  besides?: ChangeSpec;
  then?: () => void;
}

/** Swaps the whole `[[…`, with its closing brackets if they are there, for a link. */
function complete({ linkWith, besides, then }: Choice): Completion['apply'] {
  return (view: EditorView, completion: Completion, from: number, to: number) => {
    const after = view.state.sliceDoc(to, view.state.doc.lineAt(to).to);
    const [closing = '', rest = ''] = /^([^[\]\n]*)\]\]/.exec(after) ?? [];
    const change = { from: from - OPEN.length, to: to + closing.length, insert: linkWith(rest) };
    pick(view, completion, change, besides);
    then?.();
  };
}

/** A heading or a label that follows stays, unless the choice brings its own. */
function wikiLink(target: string, rest: string, label?: string): string {
  const heading = target.includes('#') ? '' : (/^[^|#]*(#[^|]*?)(?:\\?\||$)/.exec(rest)?.[1] ?? '');
  return OPEN + target + heading + (/\\?\|.*/.exec(rest)?.[0] ?? label ?? '') + CLOSE;
}

/** After `[[`, offers titles and aliases, or to create the note. After `#` or `^`, its headings or blocks. */
export function linkCompletion(host: EditorHost, labels: () => EditorLabels): Extension {
  let parsed: ParsedNote | undefined;

  async function noteOptions(query: string, bar: string): Promise<Completion[]> {
    const notes = (await host.findNotes(query)).filter(({ title, alias }) => alias ?? title.trim());
    const options = notes.map(({ id, title, alias }): Completion => {
      const canName = title.trim() && !UNLINKABLE.test(title + (alias ?? ''));
      const linkWith = (rest: string) =>
        canName ? wikiLink(title, rest, alias && bar + alias) : linkTo(alias ?? title, id);
      return { label: alias ?? title, detail: alias && title, apply: complete({ linkWith }) };
    });
    if (query && !options.some(({ label }) => label.toLowerCase() === query.toLowerCase())) {
      options.push({
        label: query,
        detail: labels().createNote,
        apply: complete({
          linkWith: (rest) => wikiLink(query, rest),
          then: () => void host.createNote(query),
        }),
      });
    }
    return options;
  }

  /** Null if no note has this title. An empty one means the note that is being written. */
  async function placeOptions(
    { state, pos }: CompletionContext,
    title: string,
    typed: string,
  ): Promise<Completion[] | null> {
    const other = title ? await host.resolve({ kind: 'title', title }) : undefined;
    if (other === null || other?.kind === 'file') return null;
    parsed = parseNote(other?.body ?? state.doc.toString(), parsed);

    const [, path = '', query = ''] = /^(?:(.*)#)?\^?(.*)$/.exec(typed) ?? [];
    const key = query.trim().toLowerCase();
    const places = typed.includes('^') ? blocksIn(parsed) : headingsIn(parsed, path);
    return places
      .filter(({ label, name, naming }) =>
        `${label} ${naming ? '' : name}`.toLowerCase().includes(key),
      )
      .filter(({ naming }) => {
        if (!naming) return true;
        if (other) return !other.isReadOnly;
        return pos < naming.at - naming.after.length || pos > naming.at;
      })
      .slice(0, MOST_PLACES)
      .map(({ label, name, naming }) => ({
        label,
        apply: complete({
          linkWith: (rest) => wikiLink(`${title}#${name}`, rest),
          besides: naming && !other ? { from: naming.at, insert: naming.insert } : [],
          then: () => void (naming && other && host.nameBlock(other.id, naming)),
        }),
      }));
  }

  async function source(context: CompletionContext): Promise<CompletionResult | null> {
    const { state, pos } = context;
    const typed = context.matchBefore(/\[\[[^[\]|\n]*/);
    if (!typed || isInCode(state, pos)) return null;
    // What is offered in this note holds positions, which any change would move.
    context.addEventListener('abort', () => undefined, { onDocChange: true });
    const inner = typed.text.slice(OPEN.length);
    const [, title, place] = /^([^#]*)#(.*)$/.exec(inner) ?? /^([^^]*)(\^.*)$/.exec(inner) ?? [];
    const places = place !== undefined && (await placeOptions(context, title?.trim() ?? '', place));
    const bar = /^[\s>]*\|/.test(state.doc.lineAt(pos).text) ? '\\|' : '|';
    const options = places || (inner.includes('#') ? [] : await noteOptions(inner.trim(), bar));
    return { from: typed.from + OPEN.length, options, filter: false };
  }
  return completing(source);
}
