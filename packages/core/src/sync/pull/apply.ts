import type { Item } from '@shn/protocol';
import { idsOf, type Content, type Pending } from '../../model';
import type { Action } from '../../model/plan/actions';
import { ALL_ITEMS, among, except, putItems, setOf } from '../../store';
import type { Before, Transaction } from '../../store';
import { storeVersions } from '../../store/edit';
import { markUnconfirmed, recordReceipts } from '../../store/items';
import { capDates } from '../../store/note-index';
import { enqueue, markSynced, offerAgain, rebase } from '../../store/outbox';
import { quarantine, READ_ONLY_ITEMS, reportIncident } from '../../trust';
import { endLinks } from '../state/public-links';
import { recordRenames } from '../state/renames';
import { recordUnseen } from '../state/unseen';
import { createConflictCopy } from './conflict-copies';
import { forgetDeletions, holdDeletions, screenDeletions } from './deletion-guard';
import { keepPrivately, keepUnsentFiles } from './private-copies';

/** The device's state that the actions were planned from. */
interface Page {
  before: Before;
  pending: Map<string, Pending>;
  borrowed: Set<string>;
}

type OfKind = <Kind extends Action['kind']>(kind: Kind) => Extract<Action, { kind: Kind }>[];

/** Carries out a page's actions. Each kind is done for all its items at once, in three phases. */
export async function apply(tx: Transaction, actions: Action[], page: Page): Promise<void> {
  const all = ((kind) => actions.filter((action) => action.kind === kind)) as OfKind;
  await protect(tx, all);
  await store(tx, all, page);
  await queue(tx, all);
}

/** Whatever needs the device's own versions still in place. */
async function protect(tx: Transaction, all: OfKind) {
  for (const { id, note, part } of all('keep-privately'))
    await (part === 'all' ? keepPrivately : keepUnsentFiles)(tx, id, note, 'deleted');
  for (const { id } of all('end-links')) await endLinks(tx, id);
  await overwrite(tx, all('overwrite'));
  await adoptRevisions(tx, all('send-over'));
  await quarantine(tx, all('quarantine'));
  for (const kind of new Set(all('report').map(({ incident }) => incident)))
    await reportIncident(tx, kind, idsOf(all('report').filter((it) => it.incident === kind)));
}

/** Makes the new versions current, and records what the server has of each item. */
async function store(tx: Transaction, all: OfKind, { before, pending, borrowed }: Page) {
  const taken = all('take').map(({ version }) => version);
  const revived = taken.filter(({ id, payload }) => payload && before.get(id)?.payload === null);
  await forgetDeletions(tx, idsOf(revived));
  const { passed, held } = await screenDeletions(tx, all('delete'));
  const confirmed = all('confirm').map(({ version }) => version);
  const merged = all('merge').map(({ payload, mine, theirs }) =>
    tx.newVersion({ ...mine, payload } as Content, [theirs, mine]),
  );

  const next = [...taken, ...passed, ...merged];
  await storeVersions(tx, next, before);
  await recordRenames(tx, next, before);
  const mergedIn = all('merge').map(({ theirs }) => theirs);
  await recordUnseen(tx, next, mergedIn, before);
  await recordReceipts(tx, confirmed);
  await capDates(
    tx,
    [...taken, ...confirmed].filter(({ id }) => borrowed.has(id)),
  );
  const settled = idsOf([...taken, ...passed, ...confirmed]).filter((id) => pending.has(id));
  await markSynced(tx, settled);
  const behind = all('resend').map(({ version, laterBases }) => ({ ...version, laterBases }));
  await rebase(tx, [...behind, ...mergedIn]);
  await holdDeletions(tx, held);
}

/** A copy is queued before its merge, so that no device sees a text replaced and its copy missing. */
async function queue(tx: Transaction, all: OfKind) {
  const unchanged = idsOf([
    ...all('send-over').map(({ item }) => item),
    ...all('resend').map(({ version }) => version),
    ...all('convert'),
  ]);
  if (unchanged.length > 0) {
    await offerAgain(tx, except(among(setOf(unchanged), ALL_ITEMS), READ_ONLY_ITEMS));
    // A reader cannot give the server what it lacks, and waits for someone who can.
    await markUnconfirmed(tx, among(setOf(unchanged), READ_ONLY_ITEMS));
  }
  for (const copy of all('copy'))
    if (!(await tx.has(ALL_ITEMS, copy.copyId))) await createConflictCopy(tx, copy);
  await enqueue(tx, idsOf(all('merge').map(({ mine }) => mine)));
}

/** Replaces each item on the server with a new version that has this content. */
export async function overwrite(
  tx: Transaction,
  targets: { item: Item; content: Content }[],
): Promise<void> {
  const contents = targets.map(({ content }) => content);
  await putItems(tx, contents);
  await adoptRevisions(tx, targets);
}

/** Bases the next push of each item on the server's revision, without believing anything else of it. */
function adoptRevisions(tx: Transaction, targets: { item: Item }[]): Promise<void> {
  const unknown = { storedAt: null, keyId: null, noteKey: null, epoch: null };
  const receipts = targets.map(({ item: { id, revision } }) => ({ id, revision, ...unknown }));
  return recordReceipts(tx, receipts);
}
