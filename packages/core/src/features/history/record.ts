import { idsOf, mapInTurns, MINUTE_MS, ofType, sameText } from '../../model';
import type { Content, NotePayload, NoteText } from '../../model';
import type { Before, Transaction } from '../../store';
import { readSteadyTime } from '../../store/steady-time';
import { holdsWhatIsRemoved, removesText } from './removals';
import { thinOut } from './thinning';
import * as rows from './version-rows';

/** Typing that only adds keeps a version this often. */
const TYPING_GAP_MS = 5 * MINUTE_MS;

interface Replacement {
  noteId: string;
  old: NotePayload;
  next: NoteText;
}

const noteIdsOf = (list: { noteId: string }[]) => list.map(({ noteId }) => noteId);

/** Keeps the text that these items replace. A note deleted for good takes its history along. */
export async function recordHistory(
  tx: Transaction,
  items: Content[],
  before: Before,
): Promise<void> {
  const [replaced, deleted]: [Replacement[], string[]] = [[], []];
  for (const { id, payload: next } of ofType(items, 'note')) {
    const old = before.get(id)?.payload as NotePayload | null | undefined;
    if (old && !next) deleted.push(id);
    if (old && next && !sameText(old, next)) replaced.push({ noteId: id, old, next });
  }
  await rows.deleteHistoryOf(tx, deleted);
  await keepVersions(tx, replaced, TYPING_GAP_MS);
}

/**
 * Keeps each old text, unless the note's last version is younger than `gapMs` and already holds all
 * that the edit removes. So backspacing through a page keeps one version, and a slip never goes unkept.
 */
export async function keepVersions(
  tx: Transaction,
  replacements: Replacement[],
  gapMs: number,
): Promise<void> {
  const edits = replacements.filter(({ old }) => old.title || old.body);
  if (edits.length === 0) return;
  const now = await readSteadyTime(tx);
  const lastOf = await rows.loadLastVersions(tx, noteIdsOf(edits));

  const [kept, reliedOn]: [rows.NewVersion[], number[]] = [[], []];
  await mapInTurns(tx.giveWay, edits, ({ noteId, old, next }) => {
    const [last, removes] = [lastOf.get(noteId), removesText(old, next)];
    const isFresh = last && Math.abs(Date.parse(now) - Date.parse(last.replacedAt)) < gapMs;
    const suffices = isFresh && (!removes || holdsWhatIsRemoved(last, old, next));
    if (last && (suffices || sameText(last, old))) {
      if (removes) reliedOn.push(last.id);
      return;
    }
    const { title, body, updatedAt: editedAt } = old;
    const removedAt = removes ? now : null;
    kept.push({ noteId, title, body, editedAt, replacedAt: now, removedAt, base: last?.base });
  });
  await rows.markRemovedFrom(tx, reliedOn, now);
  if (kept.length === 0) return;

  await rows.insertVersions(tx, kept);
  const all = await rows.summariseVersions(tx, noteIdsOf(kept));
  await rows.deleteVersions(tx, idsOf(thinOut(all, now)));
}
