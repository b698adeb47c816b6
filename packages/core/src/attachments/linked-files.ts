import { ofType, type Content } from '../model/items';
import type { NoteFile, NotePayload } from '../model/payloads';
import { isGuest, loadStandings } from '../sharing/standing';
import type { Queries } from '../store/sql';
import { loadFiles } from './file-rows';

/** Markdown that shows the file if it is an image, and otherwise links to it. */
export function linkTo({ id, filename, mime }: NoteFile): string {
  const label = filename.replace(/\s+/g, ' ').replace(/[\\[\]`*_<>$~|=&]/g, '\\$&');
  return `${mime.startsWith('image/') ? '!' : ''}[${label}](:/${id})`;
}

/** Blind to Markdown on purpose: a code fence left open must not drop the files below it. */
function mentionedIds(body = ''): Set<string> {
  return new Set(body.match(/:\/[0-9a-z-]+/g)?.map((link) => link.slice(2)));
}

/**
 * Keeps each note's list of files in step with its links: a link to a file that this device knows
 * lists it, and removing the last link unlists it. A file that never had a link stays.
 * Listing hands over the file's key, and others write in someone else's note too, so that takes
 * only files that were attached to it.
 */
export async function withLinkedFiles(
  db: Queries,
  edits: Content[],
  before: ReadonlyMap<string, Content>,
): Promise<Content[]> {
  const mentions = new Map(
    ofType(edits, 'note').map(({ id, payload }) => [id, mentionedIds(payload?.body)]),
  );
  const everyId = [...mentions.values()].flatMap((ids) => [...ids]);
  const known = everyId.length > 0 ? await loadFiles(db, everyId) : undefined;
  const standings = known && (await loadStandings(db, [...mentions.keys()]));

  return edits.map((edit) => {
    if (edit.type !== 'note' || !edit.payload) return edit;
    const linked = mentions.get(edit.id) as Set<string>;
    const wasLinked = mentionedIds((before.get(edit.id)?.payload as NotePayload | null)?.body);
    const kept = edit.payload.files.filter(({ id }) => linked.has(id) || !wasLinked.has(id));
    const keptIds = new Set(kept.map(({ id }) => id));
    const added = [...linked].flatMap((id) => {
      const row = keptIds.has(id) ? undefined : known?.get(id);
      const isFromElsewhere = (row?.firstNoteId ?? edit.id) !== edit.id;
      return !row || (isFromElsewhere && isGuest(standings?.get(edit.id))) ? [] : row.file;
    });
    return { ...edit, payload: { ...edit.payload, files: [...kept, ...added] } };
  });
}
