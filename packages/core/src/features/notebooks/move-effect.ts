import { type Queries } from '../../store';
import {
  loadAccesses,
  loadRosters,
  membersOf,
  readKeyState,
  readOwner,
  type Access,
} from '../../trust';
import { gatherContents } from './contents';
import { planMove } from './move';
import { loadLiveTree, type Selection } from './tree';

/** What a move would change besides where things are. People are named by address. */
export interface MoveEffect {
  gaining: string[];
  losing: string[];
  /** It passes to another owner, as a copy, and the original goes to Trash. */
  isCopy: boolean;
  /** What is encrypted now would reach the server in the clear. */
  isDecrypted: boolean;
}

export async function describeMove(
  db: Queries,
  selection: Selection,
  notebookId: string | null,
): Promise<MoveEffect> {
  const { target, homes, copied } = await planMove(db, selection, notebookId);
  const { noteIds, notebookIds } = await gatherContents(db, await loadLiveTree(db), copied);
  const copiedIds = [...notebookIds, ...noteIds];
  const destinations = new Map(copiedIds.map((id) => [id, target?.spaceId ?? null]));
  for (const [id, { spaceId }] of [...homes.notebooks, ...homes.notes])
    destinations.set(id, spaceId);

  const before = await loadAccesses(db, [...destinations.keys()]);
  const spaces = await loadRosters(
    db,
    [...new Set(destinations.values())].flatMap((id) => id ?? []),
  );
  const self = (await readOwner(db))?.email.toLowerCase();
  const { isRequired: isAccountEncrypted } = await readKeyState(db);
  const isSealed = (access?: Access) =>
    access?.roster ? !!access.roster.seal : isAccountEncrypted;
  const readersOf = (access?: Access) =>
    [access?.roster?.owner, ...membersOf(access)].flatMap((it) =>
      it && it.email !== self ? it.email : [],
    );

  const [gaining, losing, isCopied] = [new Set<string>(), new Set<string>(), new Set(copiedIds)];
  let isDecrypted = false;
  for (const [id, spaceId] of destinations) {
    const from = before.get(id);
    const keepsOwnMembers = !spaceId && from?.spaceId === id && !isCopied.has(id);
    const to = keepsOwnMembers ? from : spaces.get(spaceId ?? '');
    const [had, has] = [readersOf(from), readersOf(to)];
    for (const email of has) if (!had.includes(email)) gaining.add(email);
    for (const email of had) if (!has.includes(email)) losing.add(email);
    isDecrypted ||= isSealed(from) && !isSealed(to);
  }
  return {
    gaining: [...gaining].sort(),
    losing: [...losing].sort(),
    isCopy: isCopied.size > 0,
    isDecrypted,
  };
}
