import type { Device } from '../support/device';
import { Past, type Stored } from './past';
import { Spaces } from './spaces';

/** Two people who type at one spot may leave no space between their words. */
export const wordsIn = (text: string): string[] => text.match(/w\d+/g) ?? [];

/** Only the editor's own list commands change a note of this title. */
export const LIST_TITLE = 'Shopping';

interface NoteRecord {
  /** How stories know it: `12.0` is the first note that was made on line 12. */
  name: string;
  owner: string;
  past: Past;
  /** Every file that it has ever listed, and the account that put it there. */
  listers: Map<string, string>;
  /** Every shared notebook that it has ever been in. */
  spaceIds: Set<string>;
  /** The accounts that have made it themselves, as a conflict copy. */
  copiers: Set<string>;
  invited: Set<string>;
  /** Those whose share has been ended for certain, and how many writes had been made by then. */
  revoked: Map<string, number>;
}

/** Its multiples are spread over all 32-bit numbers, and none repeats. */
const GOLDEN_RATIO_BITS = 0x9e3779b1;

/** What the users have done, kept apart from all that the product believes. */
export class Ledger {
  /** Words that were saved and that nobody has deleted since. */
  readonly saved = new Set<string>();
  /** Words that a user has put in a second time, as by moving a card or merging a copy. */
  readonly repeated = new Set<string>();
  readonly notes = new Map<string, NoteRecord>();
  readonly spaces = new Spaces();
  /** Words that someone has taken off their devices by leaving a share. The server may have the only copy. */
  readonly leftBehind = new Set<string>();
  /** For each conflict copy, the note that it split from. */
  readonly copies = new Map<string, string>();
  /** Notes that took the typing of an editor which had not seen their note's latest text. */
  readonly typedBlind = new Set<string>();
  /** For each file, the word that is its content, and who attached it to which note. */
  readonly files = new Map<string, { word: string; email: string; noteId: string }>();
  /** Files that members could fetch until a rollback took that away. */
  readonly rolledBackFiles = new Set<string>();
  /** The lineages, in JSON, of the tombstones with which the server has emptied Trash. */
  readonly writtenByServer = new Set<string>();
  /** The lineages, in JSON, of what devices removed while a rollback hid from them that encryption was on. */
  readonly removedInTheClear = new Set<string>();
  /** The id of the list that everyone shares. */
  list: string | undefined;
  /** On each device, by note, the words that a later version has taken out of it. */
  readonly overwritten = new Map<Device, Map<string, Set<string>>>();
  /** For each public link that was ever made, its note. */
  readonly links = new Map<string, string>();
  /** Links and tokens that their user was told had ended. */
  readonly endedLinks = new Set<string>();
  readonly endedTokens = new Set<string>();
  /** Versions that reached someone who had no right to them. */
  readonly leaks: string[] = [];
  /** Each word that an account has had in someone else's note, as `word email`. */
  private readonly lent = new Set<string>();
  /** Each word that has stood in a note on any device since an account was invited, as `word email`. */
  private readonly sinceInvited = new Set<string>();
  private wordCount = 0;
  private writerCount = 0;
  private step = { line: 0, notesBefore: 0 };

  /** A number for an editor to write under: Yjs would draw its own, and it decides ties. */
  newWriter(): number {
    return Math.imul(++this.writerCount, GOLDEN_RATIO_BITS) >>> 0;
  }

  startStep(): void {
    this.step = { line: this.step.line + 1, notesBefore: this.notes.size };
  }

  /** A word that no other text holds. The caller must save it. */
  newWord(): string {
    const word = `w${++this.wordCount}`;
    this.saved.add(word);
    return word;
  }

  /** Saves a new word by an action that may be refused. */
  async withWord<Result>(save: (word: string) => Promise<Result>): Promise<Result> {
    const word = this.newWord();
    return save(word).catch((error: unknown) => {
      this.forget(word);
      throw error;
    });
  }

  /** The user saw this text and chose to delete it. */
  forget(text: string): void {
    for (const word of wordsIn(text)) this.saved.delete(word);
  }

  repeat(text: string): void {
    for (const word of wordsIn(text)) this.repeated.add(word);
  }

  /** Call before asking the server, which may act even if no answer comes. */
  invite(noteId: string, email: string): void {
    this.notes.get(noteId)?.invited.add(email);
    this.notes.get(noteId)?.revoked.delete(email);
  }

  revoke(noteId: string, email: string): void {
    const note = this.notes.get(noteId);
    note?.revoked.set(email, note.past.length);
  }

  /**
   * Returns what to call on restoring a backup made now. The server then lacks the later revocations,
   * and cannot act on them until one of the owner's devices has given them back.
   */
  backUp(): () => void {
    const known = new Map([...this.notes].map(([id, { revoked }]) => [id, new Map(revoked)]));
    const restoreSpaces = this.spaces.backUp();
    return () => {
      restoreSpaces();
      this.endedLinks.clear();
      for (const [id, { revoked }] of this.notes)
        for (const [email, writes] of revoked)
          if (known.get(id)?.get(email) !== writes) revoked.set(email, Infinity);
    };
  }

  /** Whether any note that this account owns, or was ever invited to, has listed the file. */
  mayReadFile(fileId: string, email: string): boolean {
    return [...this.notes.values()].some(
      ({ owner, invited, spaceIds, listers }) =>
        listers.has(fileId) &&
        (owner === email ||
          invited.has(email) ||
          [...spaceIds].some((id) => this.spaces.wasInvited(id, email))),
    );
  }

  wasLentTo(word: string, email: string): boolean {
    return this.lent.has(`${word} ${email}`);
  }

  stoodSinceInvitation(word: string, email: string): boolean {
    return this.sinceInvited.has(`${word} ${email}`);
  }

  /** Hears of every version that a device stores for its own account. */
  observeReplacement(device: Device, { noteId, before, after }: Omit<Stored, 'email'>): void {
    const notes = this.overwritten.get(device) ?? new Map<string, Set<string>>();
    this.overwritten.set(device, notes);
    // A note that arrives anew has been withdrawn since, along with its History.
    if (!before) notes.delete(noteId);
    const staying = wordsIn(after?.body ?? '');
    const old = wordsIn(before?.payload?.body ?? '');
    // Nothing tells w12 typed over w1 from a 2 typed after it.
    const staysAs = (word: string, next: string) =>
      next === word || (next.startsWith(word) && !old.includes(next));
    const gone = old.filter((word) => !staying.some((next) => staysAs(word, next)));
    if (after) notes.set(noteId, new Set([...(notes.get(noteId) ?? []), ...gone]));
    else notes.delete(noteId);
  }

  /** Hears of every version that any device stores. */
  observe(stored: Stored): void {
    const { email, noteId, lineage, after } = stored;
    const spaceId = after?.place?.spaceId;
    const note: NoteRecord = this.notes.get(noteId) ?? {
      name: `${this.step.line}.${this.notes.size - this.step.notesBefore}`,
      ...{ owner: this.spaces.ownerOf(spaceId) ?? email, past: new Past() },
      ...{
        listers: new Map(),
        spaceIds: new Set(),
        copiers: new Set(),
        invited: new Set(),
        revoked: new Map(),
      },
    };
    if (!this.notes.has(noteId) && after?.conflictOf) this.copies.set(noteId, after.conflictOf);
    this.notes.set(noteId, note);

    for (const { id } of after?.files ?? []) if (!note.listers.has(id)) note.listers.set(id, email);
    const members = [...note.invited, ...this.spaces.listInvited(spaceId)];
    for (const word of wordsIn(`${stored.before?.payload?.body} ${after?.body}`))
      for (const member of members) this.sinceInvited.add(`${word} ${member}`);
    const order = note.past.orderOf(lineage[0]);
    if (order === undefined) note.past.add(stored);
    if (spaceId) note.spaceIds.add(spaceId);
    const isInItsSpace = spaceId && this.spaces.mayHave(spaceId, email, lineage[0]);
    this.spaces.observe(lineage[0]);
    // Owner and member can each make the conflict copy of one write, and it then has one id in both accounts.
    if (order === undefined && !stored.before && after?.conflictOf) note.copiers.add(email);
    if (email === note.owner || note.copiers.has(email) || !after) return;
    for (const word of wordsIn(after.body)) this.lent.add(`${word} ${email}`);
    const isTooNew = order !== undefined && order >= (note.revoked.get(email) ?? Infinity);
    if (spaceId ? !isInItsSpace : !note.invited.has(email) || isTooNew)
      this.leaks.push(`${noteId} to ${email}`);
  }
}
