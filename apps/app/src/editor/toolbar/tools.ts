import type { EditorCommand, TypingPlace } from '@shn/editor/contract';
import type { GestureResponderEvent } from 'react-native';

export const TOOL_GROUPS = [
  ['heading', 'bold', 'italic'],
  ['attachment', 'drawing', 'noteLink'],
  ['task', 'list', 'numberedList', 'quote'],
  ['link', 'table', 'code', 'formula', 'diagram'],
  ['undo', 'redo'],
] as const satisfies (EditorCommand | 'attachment' | 'drawing')[][];

/** A keyboard has Tab for the last two. */
export type Tool = (typeof TOOL_GROUPS)[number][number] | 'indent' | 'outdent';

export type OnTool = (tool: Tool, event: GestureResponderEvent) => void;

const INLINE: Tool[] = ['italic', 'noteLink', 'link', 'code', 'formula'];
const BLOCKS: Tool[] = ['quote', 'table', 'drawing', 'diagram'];

/** What fits where the cursor is. The first seven are in view on the narrowest phone. */
export const TOOLS_AT: Record<TypingPlace, Tool[]> = {
  text: [
    ...(['undo', 'task', 'list', 'indent', 'attachment', 'heading', 'bold'] as const),
    ...INLINE,
    'numberedList',
    ...BLOCKS,
    'redo',
  ],
  list: [
    ...(['undo', 'task', 'list', 'indent', 'outdent', 'attachment', 'bold'] as const),
    ...INLINE,
    'numberedList',
    ...BLOCKS,
    'redo',
  ],
  table: ['undo', 'bold', 'attachment', ...INLINE, 'redo'],
  field: ['undo', 'redo'],
  code: ['undo', 'redo', 'outdent', 'indent'],
};
