// An invitation to a notebook wraps the key that stays in use. A server that then claims to have lost the
// write has the wrapped key all the same, for someone whom no roster names and no fingerprint shows.
import type { Roster } from '@shn/protocol';
import { DeviceValue, type Queries } from '../../store';
import { loadRosters, markSpaceStale } from '../../trust';

interface Offer {
  spaceId: string;
  epoch: string | undefined;
  /** The public keys that it was wrapped for. */
  recipients: string[];
}

const offers = new DeviceValue<Offer[]>('offered keys');

const recipientsOf = ({ members }: Roster) => members.map((it) => it.publicKeys?.encryption ?? '');

/** Call before sending a roster that keeps its notebook's key. */
export async function recordOffer(db: Queries, spaceId: string, roster: Roster): Promise<void> {
  const offer = { spaceId, epoch: roster.seal?.epoch, recipients: recipientsOf(roster) };
  await offers.set(db, [...((await offers.get(db)) ?? []), offer]);
}

/** Marks stale each notebook whose present key was offered to someone who is not on its roster. */
export async function settleOffers(db: Queries): Promise<void> {
  const open = await offers.get(db);
  if (!open) return;
  const accesses = await loadRosters(
    db,
    open.map(({ spaceId }) => spaceId),
  );
  const strayed = open.filter(({ spaceId, epoch, recipients }) => {
    const roster = accesses.get(spaceId)?.roster;
    if (!roster || roster.seal?.epoch !== epoch) return false;
    return recipients.some((key) => !recipientsOf(roster).includes(key));
  });
  for (const { spaceId } of strayed) await markSpaceStale(db, spaceId);
  await offers.set(db, strayed.length > 0 ? strayed : null);
}
