import { findLinkSpans } from '@shn/markdown/text';
import { nameKey } from '../../model';
import { editItems, loadPayload, sql, type Transaction } from '../../store';
import { takeRenames } from '../../sync/state/renames';
import { BORROWED_ITEMS } from '../../trust';
import { findByTitle, wouldAnswerTo } from '../notes/titles';

/** Whoever renames a shared note cannot reach this account's links to it, so each device sees to them. */
export async function followOthersRenames(tx: Transaction): Promise<void> {
  for (const [id, oldTitle] of await takeRenames(tx)) await followRename(tx, id, oldTitle);
}

/** Points the links in this account's notes that led to a note under `oldTitle` at it again. */
export async function followRename(tx: Transaction, id: string, oldTitle: string): Promise<void> {
  const [note, oldKey] = [await loadPayload(tx, 'note', id), nameKey(oldTitle)];
  if (!note || !oldKey || nameKey(note.title) === oldKey) return;
  if (!(await wouldAnswerTo(tx, id, oldTitle))) return;

  const title = note.title.trim();
  const canName = /^[^[\]|#\r\n]+$/.test(title) && (await findByTitle(tx, title)) === id;
  const rewrite = (link: string) => {
    const [, heading = '', label = ''] = /^\[\[[^|#]*?(#[^|]*?)?(\\?\|.*)?\]\]$/.exec(link) ?? [];
    if (canName) return `[[${title}${heading}${label}]]`;
    return `[${label.replace(/^\\?\|/, '') || oldTitle.trim()}](:/${id})`;
  };

  // In someone else's note, the title means a note of theirs.
  const sources = await tx.column<string>(sql`
    SELECT id FROM links JOIN notes ON row = note_row WHERE target = ${oldKey} AND kind = 'title'
      AND id NOT IN ${BORROWED_ITEMS}`);
  await editItems(tx, 'note', sources, (source) => {
    const { body } = source;
    const links = findLinkSpans(body).filter(
      ({ kind, target }) => kind === 'title' && nameKey(target) === oldKey,
    );
    const pieces = links.map(
      ({ from, to }, index) =>
        body.slice(links[index - 1]?.to ?? 0, from) + rewrite(body.slice(from, to)),
    );
    source.body = pieces.join('') + body.slice(links.at(-1)?.to ?? 0);
  });
}
