import { isPutAway, type NotePayload, type NoteText } from '../../model';
import type { Queries } from '../../store';
import { findKeptHolding } from '../../sync/pull/private-copies';
import type { KeptReason } from '../../sync/state/kept-notes';
import { isBorrowing, loadAccess, mayWrite, membersOf, type Access } from '../../trust';

/** Why typing cannot go into this note, or null if it can. */
export function whyShutOut(
  access: Access | undefined,
  stored: NotePayload | null | undefined,
): KeptReason | null {
  if (!mayWrite(access)) return 'ended';
  // Trash in a shared notebook is everyone's, so typing brings a note back from there.
  return isBorrowing(access) && isPutAway(stored) && !stored?.place ? 'deleted' : null;
}

export type RightsNews =
  /** The typist could edit the note and no longer can. Sync may have kept what they had saved. */
  | { kind: 'shut-out'; kept?: { id: string; note: NotePayload } }
  /** Someone can no longer edit this account's note, and so cannot save what they typed live. */
  | { kind: 'editor-gone' };

/** Notices when who may edit a note changes while it is open. */
export class RightsWatch {
  private couldEdit = false;
  private editors: string[] = [];

  /** Whether a change of rights would be news. It may come with another item than the note. */
  isShared = false;

  async look(
    db: Queries,
    id: string,
    stored: NotePayload | null | undefined,
    loaded: NoteText,
  ): Promise<RightsNews | null> {
    const access = await loadAccess(db, id);
    this.isShared = !!access;
    if (whyShutOut(access, stored))
      return this.couldEdit
        ? { kind: 'shut-out', kept: await findKeptHolding(db, id, loaded) }
        : null;

    this.couldEdit = true;
    const before = this.editors;
    this.editors = membersOf(access?.role === 'owner' ? access : undefined)
      .filter(({ permission }) => permission === 'edit')
      .map(({ userId }) => userId);
    return before.some((it) => !this.editors.includes(it)) ? { kind: 'editor-gone' } : null;
  }

  /** From here on the note is open to read, as if it had been opened so. */
  acceptReading(): void {
    this.couldEdit = false;
  }
}
