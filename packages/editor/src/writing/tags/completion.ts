import type { CompletionContext, CompletionResult } from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import { findTags, tagAt, tagBeingTyped } from '@shn/markdown/text';
import type { SuggestingHost } from '../../contract';
import { completing, replacing } from '../completion';
import { enclosing, frontMatterEnd, isInCode } from '../language';

const NOT_PROSE = ['HTMLBlock', 'HTMLTag', 'CommentBlock', 'URL', 'WikiLink'];

/** Offers the tags in use after a `#`. */
export function tagCompletion(host: SuggestingHost): Extension {
  async function source({ state, pos }: CompletionContext): Promise<CompletionResult | null> {
    const line = state.doc.lineAt(pos);
    const before = state.sliceDoc(line.from, pos);
    const typed = tagBeingTyped(before);
    // A lone `#` at the start of a line is more likely to become a heading.
    if (typed === undefined || /^[\s>]*#$|\[\[[^\]]*$/.test(before)) return null;
    if (pos <= frontMatterEnd(state) || isInCode(state, pos) || enclosing(state, pos, ...NOT_PROSE))
      return null;

    const from = pos - typed.length;
    const key = typed.toLowerCase();
    const ownNames = findTags(state.doc.toString())
      .filter((tag) => tag.from !== from - 1 && tag.name.toLowerCase().includes(key))
      .map(({ name }) => name);
    const names = new Map<string, string>();
    for (const name of [...(await host.findTags(typed)), ...ownNames])
      if (!names.has(name.toLowerCase())) names.set(name.toLowerCase(), name);
    // With nothing to add, Enter must make a new line.
    if (names.size === Number(names.has(key))) return null;

    const whole = tagAt(state.sliceDoc(from - 1, line.to), '') ?? '';
    const to = Math.max(pos, from + whole.length);
    const rankOf = (name: string) =>
      name === key ? 0 : name.startsWith(key) ? name.split('/').length : Number.MAX_SAFE_INTEGER;
    const options = [...names]
      .sort(([a], [b]) => rankOf(a) - rankOf(b))
      .map(([, name]) => ({
        label: `#${name}`,
        apply: replacing(to - pos, to === line.to ? `${name} ` : name),
      }));
    return { from, options, filter: false };
  }
  return completing(source);
}
