import { buildsOn, LIMITS } from '@shn/protocol';
import type { Version } from '../model/items';
import type { Base } from './outbox';

/** How a version from the server stands to the device's own. */
export type Relation = 'same' | 'newer' | 'older' | 'diverged';

const isFull = ({ lineage }: Version): boolean => lineage.length === LIMITS.lineageLength;

export function relate(
  theirs: Version,
  mine: Version,
  isPending: boolean,
  trustsServer: boolean,
): Relation {
  if (theirs.lineage[0] === mine.lineage[0]) return 'same';
  if (buildsOn(mine.lineage, theirs.lineage[0])) return 'older';
  if (buildsOn(theirs.lineage, mine.lineage[0])) return 'newer';
  if (isPending) return 'diverged';
  // Whatever replaced a synced version passed the server's revision check, so it builds on it.
  // With encryption on that proves nothing, and the version itself must make it plausible.
  const mayHaveForgotten = isFull(theirs) && theirs.generation > mine.generation;
  return trustsServer || mayHaveForgotten ? 'newer' : 'diverged';
}

/** Whether an honest server, which never loses a write, could not have sent this version. */
export function isStepBack(
  theirs: Version,
  relation: Relation,
  bases: Base[] | undefined,
): boolean {
  if (relation === 'diverged') return !bases;
  return relation === 'older' && !bases?.some(({ writeId }) => writeId === theirs.lineage[0]);
}

export function findBase(theirs: Version, mine: Version, bases: Base[]): Base | undefined {
  const named = bases.filter(({ writeId }) => buildsOn(theirs.lineage, writeId)).pop();
  // A full lineage forgets, but the oldest base is the revision that this device last synced. A
  // shorter one that names no base comes from a restored server, and lacks what that base added.
  return named ?? (isFull(theirs) && mine.revision > 0 ? bases[0] : undefined);
}
