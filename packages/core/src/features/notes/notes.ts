import { CoreError, type Clock, type NotePayload, type NoteText } from '../../model';
import { editFilings, editItems, requireNote, type Store } from '../../store';
import { markSeen } from '../../sync/state/unseen';
import { loadForEditing } from '../../store/documents';
import { loadAccess } from '../../trust';
import { moveItems } from '../notebooks/move';
import { discardIfBlank, listStarted, markStarted, unmarkStarted } from './blank';
import { whyShutOut } from './changing-rights';
import { createNote, type NewNote } from './create';
import { describeNotes, type NoteDetails } from './details';
import { NoteDraft } from './draft';
import { drawingIn, type UnfinishedDrawing } from './drawings';
import { duplicateNote } from './duplicate';
import { linkFile } from './link-file';
import { countNotes, listNotes, notesAmong } from './list';
import type { NoteQuery, NoteScope, NoteSummary } from './list';
import { saveText, type TextEdit } from './save-text';
import { findByTitle, listTitled, suggestTitles } from './titles';
import { openWelcome } from './welcome';

export class Notes {
  private readonly startedInThisRun = new Set<string>();

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
  ) {}

  list(query: NoteQuery): Promise<NoteSummary[]> {
    return this.store.read((db) => listNotes(db, query, this.clock.now()));
  }

  count(scope: NoteScope): Promise<number> {
    return this.store.read((db) => countNotes(db, scope, this.clock.now()));
  }

  /** Those of these notes that are in a list. */
  among(ids: string[], scope: NoteScope): Promise<string[]> {
    return this.store.read((db) => notesAmong(db, ids, scope, this.clock.now()));
  }

  /** Everything about these notes but their bodies, in the order asked. Unknown ids are left out. */
  describe(ids: string[]): Promise<NoteDetails[]> {
    return this.store.read((db) => describeNotes(db, ids));
  }

  /** The note that `[[title]]` leads to from the note `fromId`, or else from one of the user's own. */
  findByTitle(title: string, fromId?: string): Promise<string | null> {
    return this.store.read((db) => findByTitle(db, title, fromId));
  }

  /** The notes with this title. Those in Trash count only if no other has it. */
  listTitled(title: string): Promise<string[]> {
    return this.store.read((db) => listTitled(db, title));
  }

  /** Notes whose title holds `typed`, those that start with it first. */
  suggestTitles(typed: string): Promise<{ id: string; title: string }[]> {
    return this.store.read((db) => suggestTitles(db, typed));
  }

  /** A note's content, in Trash or not. */
  read(id: string): Promise<NotePayload> {
    return this.store.read((db) => requireNote(db, id));
  }

  /** The same, but refuses a note that this account cannot change. `saveText` would make a copy of it. */
  readToChange(id: string): Promise<NotePayload> {
    return this.store.read(async (db) => {
      const note = await requireNote(db, id);
      const reason = whyShutOut(await loadAccess(db, id), note);
      if (reason) throw new CoreError(reason === 'ended' ? 'read-only' : 'note-not-found');
      return note;
    });
  }

  /** The user has looked at what others changed in these notes. Announced with the topic `sync`. */
  markSeen(ids: string[]): Promise<void> {
    return this.store.write((tx) => markSeen(tx, ids));
  }

  /** Starts editing. The caller must close the draft. */
  async open(id: string): Promise<NoteDraft> {
    const note = await this.store.read((db) => loadForEditing(db, id));
    if (!note) throw new CoreError('note-not-found', { detail: id });
    return new NoteDraft(this.store, this.clock, id, note);
  }

  create(note: NewNote = {}): Promise<string> {
    return this.store.write((tx) => createNote(tx, note));
  }

  /** Resolves to the copy's id. `suffix` ends its title, if it has one. */
  duplicate(id: string, suffix: string): Promise<string> {
    return this.store.write((tx) => duplicateNote(tx, id, suffix));
  }

  /** The id of the welcome note, which is made of this text unless there is one. */
  openWelcome(text: NoteText): Promise<string> {
    return this.store.write((tx) => openWelcome(tx, text));
  }

  /** Returns the id of the note that took the text: a conflict copy if the note had moved on. */
  async saveText(edit: TextEdit): Promise<string> {
    return (await this.store.write((tx) => saveText(tx, edit))).id;
  }

  /** Links to a stored file at the end of a note. */
  linkFile(id: string, fileId: string): Promise<void> {
    return this.store.write((tx) => linkFile(tx, id, fileId));
  }

  /** Sets these fields and no more. Ticking is `Todos.complete`, which knows of recurrence. */
  setTodo(id: string, fields: Partial<Pick<NotePayload, 'isTodo' | 'todoDone'>>): Promise<void> {
    return this.store.write((tx) =>
      editItems(tx, 'note', [id], (note) => Object.assign(note, fields)),
    );
  }

  /** A null notebook leaves the notes unfiled. Resolves to their ids, which are new if they changed owners. */
  async move(ids: string[], notebookId: string | null): Promise<string[]> {
    const copyIds = await this.store.write((tx) => moveItems(tx, { noteIds: ids }, notebookId));
    return ids.map((id) => copyIds.get(id) ?? id);
  }

  setPinned(ids: string[], pinned: boolean): Promise<void> {
    return this.store.write((tx) => editFilings(tx, ids, (filing) => (filing.pinned = pinned)));
  }

  setArchived(ids: string[], archived: boolean): Promise<void> {
    return this.store.write((tx) =>
      editFilings(tx, ids, (filing) =>
        archived ? (filing.archived = true) : delete filing.archived,
      ),
    );
  }

  /** Creates a note for the user to write in, which `discardIfBlank` may take away again. */
  start(note: NewNote = {}): Promise<string> {
    return this.store.write(async (tx) => {
      const id = await createNote(tx, note);
      await markStarted(tx, id);
      this.startedInThisRun.add(id);
      return id;
    });
  }

  /** Call when a started note is left. If anything has been put in it, it stays for good. */
  discardIfBlank(id: string): Promise<void> {
    return this.store.write((tx) => discardIfBlank(tx, id));
  }

  /** Spares a started note for something that is still on its way into it, such as a large file. */
  async keep(id: string): Promise<void> {
    await this.store.write((tx) => unmarkStarted(tx, id));
  }

  /** The started notes that an earlier run of the app ended without leaving. */
  async listAbandoned(): Promise<string[]> {
    return (await this.store.read(listStarted)).filter((id) => !this.startedInThisRun.has(id));
  }

  unfinishedDrawing(id: string): Promise<UnfinishedDrawing | null> {
    return this.store.read((db) => drawingIn(id).get(db));
  }

  /** It is kept on this device alone. */
  setUnfinishedDrawing(id: string, drawing: UnfinishedDrawing | null): Promise<void> {
    return this.store.write((tx) => drawingIn(id).set(tx, drawing));
  }
}
