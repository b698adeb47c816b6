import type { EditorLabels, HostInsertion } from '../../contract';
import type { IconName } from '../../ui/controls';
import { insertBlock, insertDiagram, insertRule } from '../commands/blocks';
import type { Edit } from '../commands/edit';
import {
  inlineOrBlock,
  insertEmbed,
  insertFootnote,
  insertLink,
  insertNoteLink,
} from '../commands/inline';
import { markLines, toggleQuote } from '../commands/lines';
import { insertTable } from '../commands/table';

export interface Entry {
  name: (labels: EditorLabels) => string;
  icon: IconName;
  action: Edit | HostInsertion;
  /** It can stand in a table's cell. */
  isInline?: boolean;
  /** It leaves the cursor where a note's title is to be chosen. */
  asksForNote?: boolean;
}

const entry = (
  key: keyof EditorLabels & IconName,
  action: Entry['action'],
  more?: Partial<Entry>,
): Entry => ({
  name: (labels) => labels[key],
  icon: key,
  action,
  ...more,
});

const heading = (level: 1 | 2 | 3): Entry => ({
  name: (labels) => `${labels.heading} ${level}`,
  icon: `heading${level}`,
  action: markLines(`${'#'.repeat(level)} `),
});

/** All that can be inserted, the most used first. */
export function entriesFor(labels: EditorLabels): Entry[] {
  return [
    entry('task', markLines('- [ ] ')),
    entry('list', markLines('- ')),
    entry('numberedList', markLines('1. ')),
    heading(1),
    heading(2),
    heading(3),
    entry('table', insertTable(labels.tableColumn).edit),
    entry('attachment', 'attachment', { isInline: true }),
    entry('drawing', 'drawing', { isInline: true }),
    entry('link', insertLink.edit, { isInline: true }),
    entry('noteLink', insertNoteLink.edit, { isInline: true, asksForNote: true }),
    entry('quote', toggleQuote.edit),
    entry('callout', insertBlock('> [!note] ', '', '')),
    entry('code', inlineOrBlock('`', 'InlineCode', '```').edit, { isInline: true }),
    entry('formula', inlineOrBlock('$', 'Formula', '$$').edit, { isInline: true }),
    entry('diagram', insertDiagram),
    entry('divider', insertRule),
    entry('embed', insertEmbed.edit, { asksForNote: true }),
    entry('footnote', insertFootnote, { isInline: true }),
  ];
}
