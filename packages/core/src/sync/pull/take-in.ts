import type { Item } from '@shn/protocol';
import { mapInTurns } from '../../model';
import type { Incoming } from '../../model/plan/inputs';
import { plan } from '../../model/plan/plan';
import { loadVersions, setOf, type Transaction } from '../../store';
import { loadMergeTools } from '../../store/documents';
import { loadPending } from '../../store/outbox';
import { dropQuarantined, loadRosters, membersOf, type Keys } from '../../trust';
import type { OpenedItem } from '../../trust/open';
import { apply } from './apply';
import { checkOutlines, type Outlines } from './outlines';
import { endAbsorbedSpaces, storeRosters } from './store-rosters';
import { findVouchedMoves, retryWaitingMoves } from './vouched-moves';

/** Takes in items from the server: reads what the device has, asks `plan`, and has `apply` act. */
export async function takeIn(
  tx: Transaction,
  opened: OpenedItem[],
  keys: Keys,
  outlines?: Outlines,
): Promise<void> {
  if (opened.length === 0) return;
  const ids = opened.map(({ item }) => item.id);
  await storeRosters(tx, opened);
  const [before, pending] = [await loadVersions(tx, ids), await loadPending(tx, ids)];
  const spaceIdOf = ({ id, spaceId }: Item) => spaceId ?? id;
  const known = opened.flatMap(({ item }) =>
    before.has(item.id) || item.spaceId ? spaceIdOf(item) : [],
  );
  const accesses = await loadRosters(tx, [...new Set(known)]);
  const vouched = await findVouchedMoves(tx, opened, before);
  const payloads = opened.flatMap(({ item, version }) => {
    const mine = before.get(item.id);
    return mine && typeof version !== 'string' ? [mine.payload, version.payload] : [];
  });
  const tools = { ...(await loadMergeTools(tx, payloads)), now: tx.now };

  const { mode, outgoing, state } = keys;
  const actions = await mapInTurns(tx.giveWay, opened, (incoming) => {
    const { id, spaceId } = incoming.item;
    const access = accesses.get(spaceIdOf(incoming.item));
    // Without its notebook's roster, which the same page can take away, it would pass for this account's own.
    const isAdrift =
      spaceId && typeof incoming.version !== 'string' && (!access || access.role === 'revoked');
    const judged: Incoming = isAdrift
      ? { ...incoming, version: 'awaits-owner' }
      : { ...incoming, isMoveVouched: !!incoming.isMoveVouched || vouched.has(id) };
    const trust = {
      ...{ mode, outgoing, isConverting: state.isConverting, isReader: access?.role === 'read' },
      hasEditors: membersOf(access).some(({ permission }) => permission === 'edit'),
    };
    return plan({ version: before.get(id), pending: pending.get(id) }, judged, trust, tools);
  });
  checkOutlines(actions.flat(), outlines);
  const borrowed = new Set(opened.filter((it) => it.isBorrowed).map(({ item }) => item.id));
  const waiting = new Set(
    actions.flat().flatMap((it) => (it.kind === 'quarantine' ? it.item.id : [])),
  );
  await dropQuarantined(tx, setOf(ids.filter((id) => !waiting.has(id))));
  await apply(tx, actions.flat(), { before, pending, borrowed });
  await endAbsorbedSpaces(tx, opened);
  await retryWaitingMoves(tx, opened);
}
