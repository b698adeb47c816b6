import { buildsOn } from '@shn/protocol';
import type { Content, Version } from '../items';
import type { IncidentKind, ReadProblem } from '../trust';
import type { Action } from './actions';
import type { Incoming, Local, Trust } from './inputs';

/**
 * For an item that could not be read or authenticated. None of its content is used, and where the
 * device has a version of its own, it puts that back.
 */
export function planSuspect(
  { version: mine, pending }: Local,
  { item, isBorrowed }: Incoming,
  problem: ReadProblem,
  { mode, isConverting, outgoing }: Trust,
  now: string,
): Action[] {
  const quarantine: Action = { kind: 'quarantine', item, problem };
  const overwrite = (content: Content): Action => ({ kind: 'overwrite', item, content });
  const report = (incident: IncidentKind): Action => ({ kind: 'report', id: item.id, incident });
  if (!outgoing) return [quarantine];

  if (mode === 'on' && (problem === 'tampered' || problem === 'outdated')) {
    // Only its owner can put a shared note right.
    const remedy = mine && !isBorrowed ? overwrite(mine) : quarantine;
    return [remedy, report(problem === 'tampered' ? 'tampered-item' : 'rolled-back')];
  }
  if (problem !== 'unverified') return [quarantine];

  const isKnown = mine && buildsOn(mine.lineage, item.lineage[0]);
  const remedy: Action = isKnown ? { kind: 'send-over', item } : quarantine;
  // A restored backup, or a conversion that is under way, holds items in an earlier form.
  if (mode !== 'on' || isConverting) return [remedy];
  if (!item.deleted) return [remedy, report(item.keyId ? 'tampered-item' : 'plain-item')];
  if (isKnown || !mine) return [remedy, report('forged-deletion')];
  return [overwrite(pending ? mine : inTrashUntilEmptied(mine, now)), report('forged-deletion')];
}

/** In Trash, and exempt from its expiry, since nobody with the key has asked for the deletion. */
function inTrashUntilEmptied(mine: Version, now: string): Content {
  if (!mine.payload || (mine.type !== 'note' && mine.type !== 'notebook')) return mine;
  return { ...mine, payload: { ...mine.payload, deletedAt: now, heldSince: now } } as Content;
}
