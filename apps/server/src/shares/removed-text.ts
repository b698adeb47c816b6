import { parseIds } from '../database/schema';
import type { ItemRow } from '../tables/items';

type Note = Pick<ItemRow, 'content' | 'file_ids'>;

/**
 * A plain note without what tells of text that has been removed from it: a conflict copy's base, files
 * whose links were cut, and its live document, which the owner's devices make anew. The same object
 * if it has none of them.
 */
export function withoutRemovedText<Row extends Note>(note: Row): Row {
  const content = JSON.parse(note.content ?? 'null') as Record<string, unknown> | string | null;
  if (typeof content !== 'object' || !content) return note;
  const files = (Array.isArray(content.files) ? content.files : []) as ({
    id?: string;
    isCut?: boolean;
  } | null)[];
  const cutIds = files.filter((file) => file?.isCut).map((file) => file?.id);
  if (!content.conflictBase && cutIds.length === 0 && !content.live) return note;

  const cleared = {
    ...content,
    conflictBase: undefined,
    live: undefined,
    files: files.filter((file) => !file?.isCut),
  };
  const fileIds = parseIds(note.file_ids).filter((id) => !cutIds.includes(id));
  return {
    ...note,
    content: JSON.stringify(cleared),
    file_ids: fileIds.length > 0 ? JSON.stringify(fileIds) : null,
  };
}
