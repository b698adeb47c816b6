// A member may get a version only if its text was still the note's when they joined. A roster can arrive
// before the edit that came before it, so audiences go by the rosters as of the last whole pull.
import type { VersionAudience } from '@shn/protocol';
import { dequal } from 'dequal';
import type { Version } from '../../model';
import { DeviceValue, type Queries, type Store } from '../../store';
import { retryRefusedVersions } from '../../store/history';
import { loadRosters, membersOf, QUARANTINED_ITEMS, ROOTS } from '../../trust';

interface Audiences {
  spaces: Record<string, { serial: number; shareIds: string[] }>;
  /** The items which that pull could not bring up to date. */
  behind: string[];
}

const stored = new DeviceValue<Audiences>('audiences');

/** Call when a pull has reached the end of the feed. */
export async function settleAudiences(store: Store, hadNews: boolean): Promise<void> {
  const before = await store.get(stored);
  if (!hadNews && before?.behind.length === 0) return;
  if (dequal(before, await store.read(readAudiences))) return;
  await store.write(async (tx) => {
    await stored.set(tx, await readAudiences(tx));
    // A version that was refused under the last roster may pass under this one.
    await retryRefusedVersions(tx);
  });
}

async function readAudiences(db: Queries): Promise<Audiences> {
  const spaces: Audiences['spaces'] = {};
  for (const [id, access] of await loadRosters(db, ROOTS)) {
    const shareIds = membersOf(access).map(({ shareId }) => shareId);
    if (access.roster && shareIds.length > 0)
      spaces[id] = { serial: access.roster.serial, shareIds };
  }
  return { spaces, behind: await db.ids(QUARANTINED_ITEMS) };
}

/** Gives a stored note's text its id and audience as a version. Devices that know the same agree on both. */
export async function loadAddressing(
  db: Queries,
): Promise<(note: Version) => { uid: string; audience: VersionAudience | null }> {
  const { spaces = {}, behind = [] } = (await stored.get(db)) ?? {};
  const [spaceOf, isBehind] = [new Map(Object.entries(spaces)), new Set(behind)];
  return ({ id, spaceId: notebookId, lineage: [writeId] }) => {
    const spaceId = notebookId ?? id;
    const space = isBehind.has(id) || isBehind.has(spaceId) ? undefined : spaceOf.get(spaceId);
    if (!space) return { uid: writeId, audience: null };
    const { serial, shareIds } = space;
    return { uid: `${writeId}-${serial}-${shareIds.length}`, audience: { spaceId, shareIds } };
  };
}
