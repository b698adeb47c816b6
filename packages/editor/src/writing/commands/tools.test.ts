import { EditorState, type Transaction, type TransactionSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { renderHtml } from '@shn/markdown';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type EditorCommand, ENGLISH_LABELS } from '../../contract';
import { insertAttachments } from '../attachments';
import { entriesFor } from '../insert-menu/entries';
import { queryAt } from '../insert-menu/query';
import { noteLanguage } from '../language';
import { cursorTracking } from '../reveal';
import { editCommand } from './edit';
import { commandsFor } from './index';

const COMMANDS = commandsFor(ENGLISH_LABELS);
const TOOLS = [
  'bold',
  'italic',
  'strikethrough',
  'highlight',
  'heading',
  'list',
  'numberedList',
  'task',
  'quote',
  'table',
  'code',
  'formula',
  'diagram',
  'link',
  'noteLink',
  'moveItemUp',
  'moveItemDown',
  'uncheckAll',
  'clearTicked',
  'attach',
] as const satisfies (EditorCommand | 'attach')[];
/** What the `/` menu inserts by itself, as `/Heading 2`. */
const ENTRIES = new Map(
  entriesFor(ENGLISH_LABELS).flatMap(({ name, action }) =>
    typeof action === 'string' ? [] : [[`/${name(ENGLISH_LABELS)}`, action] as const],
  ),
);
type Tool = (typeof TOOLS)[number] | `/${string}`;
const ALL_TOOLS: Tool[] = [...TOOLS, ...ENTRIES.keys()];
const isEntry = (tool: Tool): tool is `/${string}` => tool.startsWith('/');

/** As much of a view as the tools use. */
class Desk {
  state: EditorState;

  constructor(doc: string) {
    this.state = EditorState.create({ doc, extensions: [noteLanguage, cursorTracking] });
  }

  get text(): string {
    return this.state.doc.toString();
  }

  dispatch = (...specs: (TransactionSpec | Transaction)[]) => {
    this.state = this.state.update(...(specs as TransactionSpec[])).state;
  };

  use(tool: Tool): void {
    const view = this as unknown as EditorView;
    if (tool === 'attach') insertAttachments(view, [{ id: 'f', name: 'f', mime: 'image/png' }]);
    else if (!isEntry(tool)) COMMANDS[tool](view);
    else {
      // As it is used: typed, and chosen if the menu opens there.
      const { head } = this.state.selection.main;
      const typed = this.state.update({ changes: { from: head, insert: tool } }).state;
      const edit = queryAt(typed, head + tool.length) && ENTRIES.get(tool);
      this.dispatch({ selection: { anchor: head } });
      if (edit) editCommand(edit)(view);
    }
  }

  type(text: string): void {
    this.dispatch(this.state.replaceSelection(text));
  }
}

const TABLE = '| A | B |\n| - | - |\n| c‸ | d |';
/** `‸` is the cursor. A step is a tool's name, or else text to type. */
const CASES: [before: string, steps: string[], after: string][] = [
  ['‸', ['bold', 'strong ', 'bold', 'then'], '**strong** then'],
  ['So ‸', ['formula', 'x ', 'formula', 'then'], 'So $x$ then'],
  ['‸', ['bold', 'italic', 'both'], '***both***'],
  ['‸', ['bold', 'italic', 'bold', 'one'], '*one*'],
  ['‸', ['bold', 'italic', 'a ', 'bold', 'b'], '***a*** *b*'],
  ['‸', ['strikethrough', 'gone'], '~~gone~~'],
  ['~‸~ ~~', ['strikethrough'], '~~ ~~'],
  ['- a\n$$\nb‸\n$$', ['bold', 'x'], '- a\n$$\nb\n$$\n\n**x**\n'],
  ['a `co‸de` b', ['bold'], 'a **`code`** b'],
  ['[la‸bel](:/a)', ['noteLink', 'B'], '[label](:/a)[[B]]'],
  ['```\na‸\n```', ['formula', 'x'], '```\na\n```\n\n$$\nx\n$$\n'],
  ['```\na‸', ['heading', 'x'], '```\na\n```\n\n# x\n'],
  ['‸', ['formula', 'code', 'x'], '$$\n\n$$\n\n```\nx\n```\n'],
  ['```mermaid\na‸\n```', ['attach'], '```mermaid\na\n```\n\n![f](:/f)\n\n'],
  ['- a‸\n- b', ['diagram', 'x'], '- a\n- b\n\n```mermaid\nx\n```\n'],
  ['a\n‸', ['/Divider', 'x'], 'a\n\n---\n\nx\n'],
  ['- [ ] ‸', ['/Task', 'x'], '- [ ] x'],
  ['‸', ['/Callout', 'x'], '> [!note] x\n'],
  ['a[^1] ‸\n\n```\nb', ['/Footnote', 'x'], 'a[^1] [^2]\n\n```\nb\n```\n\n[^2]: x\n'],
  [TABLE, ['heading', 'x'], '| A | B |\n| - | - |\n| c | d |\n\n# x\n'],
  [TABLE, ['attach'], '| A | B |\n| - | - |\n| c![f](:/f) | d |'],
  [TABLE, ['code', 'x'], '| A | B |\n| - | - |\n| c`x` | d |'],
];

test.each(CASES)('in %j, %j give %j', (before, steps, after) => {
  const desk = new Desk(before.replace('‸', ''));
  desk.dispatch({ selection: { anchor: before.indexOf('‸') } });
  for (const step of steps) {
    const tool = ALL_TOOLS.find((name) => name === step);
    if (tool) desk.use(tool);
    else desk.type(step);
  }
  expect(desk.text).toBe(after);
});

const BLOCKS = [
  'Plain words\non two lines',
  '## A heading',
  '- one\n- [ ] two',
  '1. [x] one\n   - [/] two\n2. [x] three\n3. [ ] four\n   ```\n   let c;\n   ```',
  '> quoted words',
  '| Fruit | Count |\n| :-- | --: |\n| pear | 3 |\n|  | 4 |',
  '|a|b|c|\n|-|-|-|\n|1|2|3|',
  '```js\nlet a;\n\nlet b;\n```',
  '```mermaid\nflowchart LR\n  C --> D\n```',
  '$$\ne = mc^2\n$$',
];

/** What a reader gets of each block that has a syntax of its own: its text, or a table's shape. */
function sealedBlocksOf(markdown: string): string[] {
  const found = renderHtml(markdown).match(
    /<pre[^]*?<\/pre>|<dl[^]*?<\/dl>|<span class="formula formula-display">e[^<]*|<table[^]*?<\/table>/g,
  );
  return (found ?? []).map((html) =>
    html.startsWith('<table') ? (html.match(/<t[rdh]\b[^>]*>/g) ?? []).join('') : html,
  );
}

test('no sequence of tools damages a table, code, a formula, a diagram or front matter', () => {
  const notes = fc
    .tuple(
      fc.constantFrom('', '---\nyear: 1982\n---\n\n'),
      fc.array(fc.constantFrom(...BLOCKS), { minLength: 1, maxLength: 4 }),
    )
    .map(([head, blocks]) => head + blocks.join('\n\n'));
  const steps = fc.record({
    tool: fc.constantFrom(...TOOLS, ...ALL_TOOLS),
    // Without a place, the tool is used where the last one left the cursor.
    place: fc.option(fc.nat()),
    selected: fc.constantFrom(0, 0, 0, 3, 12),
  });
  fc.assert(
    fc.property(notes, fc.array(steps, { minLength: 1, maxLength: 6 }), (note, sequence) => {
      const desk = new Desk(note);
      desk.dispatch({ selection: { anchor: 0 } });
      for (const { tool, place, selected } of sequence) {
        const { length } = desk.state.doc;
        const anchor = (place ?? 0) % (length + 1);
        if (place !== null)
          desk.dispatch({ selection: { anchor, head: Math.min(length, anchor + selected) } });
        const [before, { from, to }] = [desk.text, desk.state.selection.main];
        desk.use(tool);
        const left = sealedBlocksOf(desk.text);
        const story = `${tool} at ${from}-${to}: ${JSON.stringify(before)} gave ${JSON.stringify(desk.text)}`;
        for (const block of sealedBlocksOf(before)) {
          expect(left, story).toContain(block);
          left.splice(left.indexOf(block), 1);
        }
      }
    }),
    { seed: 22, numRuns: 600 },
  );
}, 60_000);
