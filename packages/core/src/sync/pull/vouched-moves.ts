// An item of this account's enters a shared notebook only on the word of its filing, which no member can write.
import { buildsOn } from '@shn/protocol';
import { filingIdOf, noteIdOf, type Version } from '../../model';
import { loadVersions, type Before, type Queries } from '../../store';
import { judgeMovesAgain } from '../../trust';
import type { OpenedItem } from '../../trust/open';

const filingsIn = (opened: OpenedItem[]) =>
  opened.flatMap(({ version }) =>
    typeof version !== 'string' && version.type === 'filing' ? version : [],
  );

/** Of the items that arrive in another shared notebook than the device has them in, those that were moved there. */
export async function findVouchedMoves(
  db: Queries,
  opened: OpenedItem[],
  before: Before,
): Promise<Set<string>> {
  const moved = opened.flatMap(({ item: { id, spaceId }, isBorrowed }) => {
    const mine = before.get(id);
    return !isBorrowed && mine && spaceId && spaceId !== mine.spaceId ? { id, spaceId } : [];
  });
  if (moved.length === 0) return new Set();
  const stored = await loadVersions(
    db,
    moved.map(({ id }) => filingIdOf(id)),
  );
  const arriving = new Map(filingsIn(opened).map((filing) => [filing.id, filing]));
  const vouched = moved.filter(({ id, spaceId }) => {
    const [mine, theirs] = [stored.get(filingIdOf(id)), arriving.get(filingIdOf(id))];
    const names = (filing?: Version) =>
      filing?.type === 'filing' && filing.payload?.movedInto?.includes(spaceId);
    const isReplay = mine && theirs && buildsOn(mine.lineage, theirs.lineage[0]);
    return !!names(mine) || (!isReplay && names(theirs));
  });
  return new Set(vouched.map(({ id }) => id));
}

/** Call after taking in these items: a filing can come on a later page than the move that it vouches for. */
export async function retryWaitingMoves(db: Queries, opened: OpenedItem[]): Promise<void> {
  const ids = filingsIn(opened).flatMap(({ id, payload }) =>
    payload?.movedInto?.length ? noteIdOf(id) : [],
  );
  if (ids.length > 0) await judgeMovesAgain(db, ids);
}
