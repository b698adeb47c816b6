import { deltaSchema, keyringAnswerSchema, type Delta } from '@shn/protocol';
import { idsOf, nullIf } from '../../model';
import { among, setOf, type Sql, type Store } from '../../store';
import type { Http } from '../../sync/server/http';
import { addressOf, type Connection } from '../../trust';
import type { NoteSet } from './ownership';

/**
 * How an account stands to a set of notes. It is the `same` one under any address and after any
 * restore. A `successor` has taken the place of theirs, as on a reinstalled server.
 */
export type Kinship = 'same' | 'successor' | 'other';

/** Any account may have the notebooks whose ids are fixed. */
const FIXED_ID_PREFIX = '00000000-';

/** The account that a device is about to sign in to. Looking at it changes nothing on either side. */
export class Destination {
  private page: Promise<Delta> | undefined;

  constructor(
    private readonly store: Store,
    private readonly server: Http,
    readonly connection: Connection,
  ) {}

  /** Its keyring, and the first of its items. */
  firstPage(): Promise<Delta> {
    return (this.page ??= this.server.json('/items/delta', deltaSchema));
  }

  /** `items` has the ids of those notes' items. */
  async kinshipWith({ owner, cursor }: NoteSet, items: Sql): Promise<Kinship> {
    if (!owner) return 'other';
    if (owner.userId ? owner.userId === this.connection.userId : await this.knows(cursor))
      return 'same';
    if (addressOf(owner) !== addressOf(this.connection)) return 'other';

    // The address may have passed to someone else. Then there are items, and none of them is ours.
    const { items: theirs } = await this.firstPage();
    const ids = idsOf(theirs).filter((id) => !id.startsWith(FIXED_ID_PREFIX));
    const inCommon = await this.store.read((db) => db.size(among(setOf(ids), items)));
    return theirs.length === 0 || inCommon > 0 ? 'successor' : 'other';
  }

  /** A cursor holds a random mark, which only the account that issued it knows. */
  private async knows(cursor: string): Promise<boolean> {
    if (!cursor) return false;
    const answer = this.server.json('/keyring', keyringAnswerSchema, { query: { cursor } });
    return !!(await answer.catch(nullIf('cursor-unknown')));
  }
}
