import { thinOut } from '@shn/protocol';
import { dequal } from 'dequal';
import { idsOf, mapInTurns, MINUTE_MS, ofType, sameText } from '../../model';
import type { Content, NotePayload, NoteText, Version } from '../../model';
import { mentionedIds } from '../../model/file-links';
import { authorOf, type PastText } from '../../model/past-text';
import type { Before, Transaction } from '../../store';
import * as rows from '../../store/history';
import { readSteadyTime } from '../../store/steady-time';
import { loadAddressing } from '../../sync/history/audiences';
import { holdsWhatIsRemoved, removesText } from './removals';

/** Typing that only adds keeps a version this often. */
const TYPING_GAP_MS = 5 * MINUTE_MS;

interface Replacement {
  stored: Version;
  old: NotePayload;
  next: NoteText;
}

/** Keeps the text that these items replace. A note deleted for good takes its history along. */
export async function recordHistory(
  tx: Transaction,
  items: Content[],
  before: Before,
): Promise<void> {
  const [replaced, deleted]: [Replacement[], string[]] = [[], []];
  for (const { id, payload: next } of ofType(items, 'note')) {
    const stored = before.get(id);
    const old = stored?.payload as NotePayload | null | undefined;
    if (old && !next) deleted.push(id);
    if (stored && old && next && !sameText(old, next)) replaced.push({ stored, old, next });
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
  const [now, addressOf] = [await readSteadyTime(tx), await loadAddressing(tx)];
  const lastOf = await rows.loadLastVersions(tx, idsOf(edits.map(({ stored }) => stored)));

  const [kept, reliedOn]: [rows.NewVersion[], number[]] = [[], []];
  await mapInTurns(tx.giveWay, edits, ({ stored, old, next }) => {
    const [last, removes, address] = [
      lastOf.get(stored.id),
      removesText(old, next),
      addressOf(stored),
    ];
    const isFresh = last && Math.abs(Date.parse(now) - Date.parse(last.replacedAt)) < gapMs;
    const suffices = isFresh && (!removes || holdsWhatIsRemoved(last, old, next));
    // Other people may get a version that has another audience, and not these.
    if (last && (suffices || sameText(last, old)) && dequal(last.audience, address.audience)) {
      if (removes) reliedOn.push(last.id);
      return;
    }
    const times = { replacedAt: now, removedAt: removes ? now : null };
    kept.push({ noteId: stored.id, state: 'due', ...address, ...times, ...textOf(old, stored) });
  });
  await rows.markRemovedFrom(tx, reliedOn, now);
  if (kept.length === 0) return;

  await rows.insertVersions(tx, kept, lastOf);
  const all = await rows.summariseVersions(
    tx,
    kept.map(({ noteId }) => noteId),
  );
  await rows.deleteVersions(tx, idsOf(thinOut(all, now)));
}

function textOf(note: NotePayload, { generation }: Version): PastText {
  const { title, body, updatedAt: editedAt } = note;
  const linked = mentionedIds(note.files.length > 0 ? body : '');
  const files = note.files.filter(({ id }) => linked.has(id));
  return { title, body, files, editedAt, generation, author: authorOf(note), isUnverified: false };
}
