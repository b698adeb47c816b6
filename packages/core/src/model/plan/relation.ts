import { buildsOn, LIMITS } from '@shn/protocol';
import type { Base, Version } from '../items';

/** How a version from the server compares with the device's own. */
export type Relation = 'same' | 'newer' | 'older' | 'diverged';

/** A lineage of the greatest length may have dropped an ancestor. */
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
  // The server lets a version replace only the revision that its writer saw, so theirs builds on
  // mine. A server that is not trusted may have skipped that check, so the lineage must allow it too.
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

/** The latest of `bases` that their version builds on. */
export function findBase(theirs: Version, mine: Version, bases: Base[]): Base | undefined {
  const named = bases.filter(({ writeId }) => buildsOn(theirs.lineage, writeId)).pop();
  // A full lineage may have dropped it, and then the revision that this device last synced will do.
  // A shorter one that names no base comes from a restored server, and builds on none of them.
  return named ?? (isFull(theirs) && mine.revision > 0 ? bases[0] : undefined);
}
