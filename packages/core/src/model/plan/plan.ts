import { buildsOn } from '@shn/protocol';
import type { Pending, Version } from '../items';
import { placeOf } from '../payloads';
import type { Action } from './actions';
import { planFork } from './fork';
import type { Incoming, Local, PlanTools, Trust } from './inputs';
import { findBase, isStepBack, relate, type Relation } from './relation';
import { planSuspect } from './suspects';

/** Decides what to do with an item from the server. docs/sync.md numbers the rules. */
export function plan(local: Local, incoming: Incoming, trust: Trust, tools: PlanTools): Action[] {
  const { version: mine, pending } = local;
  const { item, version: theirs, isBorrowed } = incoming;
  if (typeof theirs === 'string') return planSuspect(local, incoming, theirs, trust, tools.now);
  if (mine && mine.type !== theirs.type)
    return planSuspect(local, incoming, 'unreadable', trust, tools.now);
  // Someone who has been removed may hold that key.
  if (incoming.isUnderSpentKey && !(mine && buildsOn(mine.lineage, theirs.lineage[0])))
    return planSuspect(local, incoming, 'outdated', trust, tools.now);

  const isInOldForm = !isBorrowed && trust.outgoing && trust.outgoing.keyId !== theirs.keyId;
  const convert: Action[] = isInOldForm ? [{ kind: 'convert', id: item.id }] : [];
  const take = [replace(mine, theirs, isBorrowed), ...convert];
  if (!mine) return take;

  // Without encryption the server can write anything, so there is nothing to gain by doubting it.
  const trustsServer = isBorrowed ? !item.cipherText : trust.mode === 'off';
  const relation = relate(theirs, mine, !!pending, trustsServer);
  // Every member can seal an item under any id as being in the notebook. Its filing may yet come.
  const needsWord = !isBorrowed && !!item.cipherText && !incoming.isMoveVouched;
  if (needsWord && bringsIntoSpace(theirs, mine, relation, pending))
    return [{ kind: 'quarantine', item, problem: 'unverified' }];
  const isRollback = !trustsServer && isStepBack(theirs, relation, pending?.bases);
  const report: Action[] = isRollback
    ? [{ kind: 'report', id: item.id, incident: 'rolled-back' }]
    : [];

  switch (relation) {
    case 'newer':
      return take;
    case 'same':
      return [{ kind: 'confirm', version: theirs }, ...convert];
    case 'older': {
      // A restored server has lost later versions, on which other devices may still build.
      const laterBases = pending?.bases.filter((it) => !buildsOn(theirs.lineage, it.writeId)) ?? [];
      return [{ kind: 'resend', version: theirs, laterBases }, ...report];
    }
    case 'diverged': {
      const fork = { mine, theirs, pending, isBorrowed, trustsServer };
      const actions = planFork(fork, trust, tools);
      const isMerged = actions.some(({ kind }) => kind === 'merge');
      return [...actions, ...(isMerged ? [] : take), ...report];
    }
  }
}

/** Whether taking or merging theirs would move my version into a shared notebook. */
function bringsIntoSpace(
  theirs: Version,
  mine: Version,
  relation: Relation,
  pending?: Pending,
): boolean {
  if (!theirs.spaceId || theirs.spaceId === mine.spaceId || !mine.payload) return false;
  if (relation !== 'diverged') return relation === 'newer';
  const base = findBase(theirs, mine, pending?.bases ?? [])?.payload;
  return !!base && placeOf(base)?.spaceId !== theirs.spaceId;
}

function replace(mine: Version | undefined, theirs: Version, isBorrowed: boolean): Action {
  const isGuarded = !isBorrowed && (theirs.type === 'note' || theirs.type === 'notebook');
  return isGuarded && mine?.payload && !theirs.payload
    ? { kind: 'delete', tombstone: theirs, payload: mine.payload }
    : { kind: 'take', version: theirs };
}
