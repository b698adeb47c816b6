import { filingIdOf, type NotePayload } from '../../model';
import {
  deleteItems,
  editFilings,
  editItems,
  fieldOf,
  loadPayload,
  loadPayloads,
  sql,
  type Transaction,
} from '../../store';
import { BORROWED_ITEMS, ONCE_SHARED_ITEMS, ROSTERED_ITEMS } from '../../trust';

/**
 * This user's own. Someone else's day may be shared with them, and an editor must not be able to
 * pass off a shared note as the page for today's diary.
 */
export const DAILY_NOTES = sql`FROM notes
  WHERE daily_date IS NOT NULL AND +state = 'live' AND id NOT IN ${BORROWED_ITEMS}
    AND (id NOT IN ${ONCE_SHARED_ITEMS} OR daily_date = ${fieldOf(sql`'filing-' || notes.id`, 'sharedDay')})`;

/**
 * Folds the notes of one day into that with the lowest id. The outcome depends on the notes alone,
 * so two devices that both fold them write the same text, and sync sees no conflict. A note that
 * has been shared is left apart, since folding would show its readers the other's text.
 */
export async function foldDailyNotes(tx: Transaction): Promise<void> {
  const days = await tx.column<string>(
    sql`SELECT json_group_array(id) ${DAILY_NOTES}
      AND id NOT IN ${ROSTERED_ITEMS} GROUP BY daily_date HAVING count(*) > 1`,
  );
  for (const day of days) {
    const [keptId = '', ...others] = (JSON.parse(day) as string[]).sort();
    for (const id of others) await foldInto(tx, keptId, id);
  }
  await markRepeats(tx);
}

const sourcesOf = (id: string, { foldedIds = [] }: Pick<NotePayload, 'foldedIds'>) => [
  id,
  ...foldedIds,
];

/** A folded note that has come back, but must stay apart, repeats the other: it is a conflict copy. */
async function markRepeats(tx: Transaction): Promise<void> {
  const days = await tx.column<string>(sql`
    SELECT json_group_array(id) FROM notes
    WHERE daily_date IS NOT NULL AND id NOT IN ${BORROWED_ITEMS}
    GROUP BY daily_date HAVING count(*) > 1`);
  for (const day of days) {
    const ids = (JSON.parse(day) as string[]).sort();
    const notes = await loadPayloads(tx, 'note', ids);
    const holders = new Map<string, string>();
    for (const id of ids) {
      const sources = sourcesOf(id, notes.get(id) ?? {});
      const first = sources.map((source) => holders.get(source)).find(Boolean);
      if (first) await editItems(tx, 'note', [id], (note) => (note.conflictOf ??= first));
      for (const source of sources) holders.set(source, first ?? id);
    }
  }
}

async function foldInto(tx: Transaction, keptId: string, id: string): Promise<void> {
  const other = (await loadPayload(tx, 'note', id)) as NotePayload;
  const filing = await loadPayload(tx, 'filing', filingIdOf(id));
  await editItems(tx, 'note', [keptId], (kept) => {
    const hasOwnTitle = ![kept.title, other.dailyDate, ''].includes(other.title);
    const { body, files } = withFilesOf(kept, other);
    const text = hasOwnTitle ? `# ${other.title}\n\n${body}` : body;
    // An edit that did not see a fold brings its note back, with all the text that was folded.
    const sources = [...sourcesOf(keptId, kept), ...sourcesOf(id, other)];
    const distinct = new Set(sources);
    const wasFolded = distinct.size < sources.length;
    kept.body = joinTexts(kept.body, wasFolded ? linesNotIn(kept.body, text) : text);
    kept.foldedIds = [...distinct].filter((it) => it !== keptId).sort();
    kept.files.push(...files);
    if (other.updatedAt > kept.updatedAt) kept.updatedAt = other.updatedAt;
  });
  await editFilings(tx, [keptId], (kept) => {
    kept.tagIds = [...new Set([...kept.tagIds, ...(filing?.tagIds ?? [])])];
    kept.reminderAt ??= filing?.reminderAt ?? null;
    kept.pinned ||= filing?.pinned ?? false;
    if (!filing?.archived) delete kept.archived;
  });
  await deleteItems(tx, 'note', [id]);
}

/** `other`'s body, linking to `kept`'s copy of each file that both have, and the files that only it has. */
function withFilesOf(kept: NotePayload, other: NotePayload): Pick<NotePayload, 'body' | 'files'> {
  let { body } = other;
  const files = [];
  for (const file of other.files) {
    // An import gives a file a new id.
    const twin = kept.files.find(
      (it) => it.sha256 === file.sha256 && it.filename === file.filename,
    );
    if (twin) body = body.replaceAll(`:/${file.id}`, `:/${twin.id}`);
    else files.push(file);
  }
  return { body, files };
}

/** `other` without the lines that `kept` has, each as many times as it has it. */
function linesNotIn(kept: string, other: string): string {
  const counts = new Map<string, number>();
  for (const line of kept.split('\n')) counts.set(line, (counts.get(line) ?? 0) + 1);
  const isNew = (line: string) => {
    const count = counts.get(line) ?? 0;
    counts.set(line, count - 1);
    return !line || count <= 0;
  };
  return other.split('\n').filter(isNew).join('\n');
}

/** Both texts, without repeating the lines that they start with alike, such as a template's. */
function joinTexts(kept: string, other: string): string {
  const [first, second] = [kept.trimEnd(), other.trimEnd()];
  const holds = (whole: string, part: string) => !part || `\n${whole}\n`.includes(`\n${part}\n`);
  if (holds(first, second)) return kept;
  if (holds(second, first)) return other;
  const [keptLines, lines] = [first.split('\n'), second.split('\n')];
  const rest = lines.slice(lines.findIndex((line, index) => line !== keptLines[index]));
  return `${first}\n\n${rest.join('\n').replace(/^\n+/, '')}\n`;
}
