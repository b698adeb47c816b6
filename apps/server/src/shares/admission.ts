// Being on a roster is the owner's choice. Whether the share reaches a feed is the recipient's.
import { LIMITS, type Member } from '@shn/protocol';
import type { Db } from '../database/schema';
import { loadStandings } from '../tables/contacts';
import type { Audience } from '../tables/items';
import { listReceived, type Entry } from '../tables/memberships';
import { membersOf } from './members';

type Shared = Audience & { bytes: number };

/** The owner chooses a share's id, and could give the same to someone else. */
export type Acceptance = Pick<Entry, 'user_id' | 'share_id'>;

/** Decides, for the items of one transaction, which members get them and which are only invited. */
export class Admission {
  /** By recipient and owner, the size of each note that has arrived from someone not yet accepted. */
  readonly #unasked = new Map<string, Map<string, number>>();

  /** `accepting` is a share that its member is accepting now. */
  constructor(
    private readonly tx: Db,
    private readonly accepting?: Acceptance,
  ) {}

  /** `entries` are those that feeds have for the item so far. */
  async admit(item: Shared, entries: Entry[]): Promise<Member[]> {
    const members = membersOf(item);
    if (item.type === 'notebook') {
      const accepted = [this.accepting, ...entries];
      return members.filter(({ userId, shareId }) =>
        accepted.some((it) => it?.user_id === userId && it.share_id === shareId),
      );
    }
    const userIds = members.map(({ userId }) => userId);
    const standings = await loadStandings(this.tx, item.owner_id, userIds);
    const admitted: Member[] = [];
    for (const member of members) {
      if (standings.get(member.userId) === 'accepted' || (await this.#fits(member.userId, item)))
        admitted.push(member);
    }
    return admitted;
  }

  async #fits(userId: string, { id, owner_id, bytes }: Shared): Promise<boolean> {
    const pair = `${userId} ${owner_id}`;
    const sizes = this.#unasked.get(pair) ?? (await this.#loadSizes(userId, owner_id));
    this.#unasked.set(pair, sizes);
    sizes.delete(id);
    const total = [...sizes.values()].reduce((sum, size) => sum + size, bytes);
    const fits = sizes.size < LIMITS.fromStranger.notes && total <= LIMITS.fromStranger.bytes;
    if (fits) sizes.set(id, bytes);
    return fits;
  }

  async #loadSizes(userId: string, ownerId: string): Promise<Map<string, number>> {
    const entries = (await listReceived(this.tx, userId)).filter((it) => it.owner_id === ownerId);
    return new Map(entries.map(({ item_id, bytes }) => [item_id, bytes]));
  }
}
