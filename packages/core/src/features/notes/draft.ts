import { Mutex } from 'async-mutex';
import { produce } from 'immer';
import { createNanoEvents } from 'nanoevents';
import { mergeTitles, sameText } from '../../model';
import type { Clock, NotePayload, NoteText, Stop } from '../../model';
import { newLinks } from '../../model/file-links';
import type { Store } from '../../store';
import { compactDocument, loadForEditing } from '../../store/documents';
import { loadLiveDocument } from '../../store/load-document';
import { loadAccess, mayWrite } from '../../trust';
import { RightsWatch } from './changing-rights';
import { isTyped, OpenDocument } from './open-document';
import { saveText, type SavedText, type TextEdit } from './save-text';

const AUTOSAVE_MS = 800;
/** Someone who never pauses is still saved this often. */
const LONGEST_UNSAVED_MS = 10_000;
const RETRY_MS = 5000;

export interface DraftState {
  /** Changes when a conflict, or losing the right to edit, moves the typing to a copy. */
  noteId: string;
  /** What is on screen. */
  text: NoteText;
  /** The stored version that `text` started from. */
  loaded: NotePayload;
  /**
   * A newer stored version, on offer to the editor. The editor may sit behind an asynchronous
   * bridge with a keystroke on its way, so only the editor can tell that it is safe to follow.
   */
  incoming: NotePayload | null;
  /** Why the last save failed. The text stays here, and saving is tried again. */
  saveError: Error | null;
}

/** A note that is open in an editor: autosave, following other devices, and failed saves. */
export class NoteDraft {
  private current: DraftState;
  private readonly events = createNanoEvents<{ change: () => void }>();
  private readonly turn = new Mutex();
  private readonly stopWatching: Stop;
  private cancelSave: Stop | null = null;
  private unsavedSince: number | null = null;
  /** While the note is edited live, the body follows this. */
  private document: OpenDocument | null = null;
  /** The edits to the document that are this device's to save, and how many of them it has. */
  private readonly ownEdits = { made: 0, saved: 0 };
  private readonly ownLinks = new Set<string>();
  private readonly rights = new RightsWatch();

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    noteId: string,
    loaded: NotePayload,
  ) {
    const text = { title: loaded.title, body: loaded.body };
    this.current = { noteId, text, loaded, incoming: null, saveError: null };
    this.stopWatching = store.onChange(({ itemIds, topics }) => {
      if (itemIds.has(this.current.noteId) || (this.rights.isShared && topics.has('note')))
        this.lookForNewerVersion();
    });
    this.lookForNewerVersion();
  }

  readonly getState = (): DraftState => this.current;
  readonly subscribe = (listener: () => void): Stop => this.events.on('change', listener);

  /** Whether everything typed so far is stored. */
  get isSaved(): boolean {
    const { loaded, text } = this.current;
    if (!this.document) return sameText(text, loaded);
    return this.ownEdits.made === this.ownEdits.saved && text.title === loaded.title;
  }

  /** What would be lost if the app ended now; `Notes.saveText` can save it later. */
  get unsaved(): TextEdit | null {
    if (this.isSaved) return null;
    const { noteId: id, loaded, text } = this.current;
    if (!this.document) return { id, loaded, text };
    return { id, loaded, text, live: this.document.state, ownLinks: [...this.ownLinks] };
  }

  edit(change: Partial<NoteText>): void {
    this.update((state) => Object.assign(state.text, change));
    if (change.body !== undefined) this.document?.rewrite(change.body);
    this.saveSoon();
  }

  /** Null unless the note has a document. From here on, stored versions merge into it. */
  openDocument(): Promise<OpenDocument | null> {
    return this.turn.runExclusive(async () => {
      const { live, body } = this.current.loaded;
      if (this.document || !live) return this.document;
      const Document = await loadLiveDocument();
      const document = new OpenDocument(live.id, Document.open(live, body), Document);
      document.onUpdate(({ origin, before, after }) => {
        if (document !== this.document) {
          // The note has a new document, and this was typed before the editor could reload.
          if (origin === 'editor')
            this.edit({ body: Document.mergeBodies(before, this.current.text.body, after) });
          return;
        }
        this.update((state) => (state.text.body = after));
        if (!isTyped(origin)) return;
        for (const id of newLinks(before, after)) this.ownLinks.add(id);
        this.countEdit();
      });
      this.document = document;
      document.rewrite(this.current.text.body);
      this.update((state) => (state.incoming = null));
      this.lookForNewerVersion();
      return document;
    });
  }

  /** Call once the editor shows the body of `version`, which was offered as `incoming`. */
  follow(version: NotePayload): void {
    if (this.document) return;
    this.update((state) => {
      const { text, loaded } = state;
      const title = mergeTitles(loaded.title, text.title, version.title);
      Object.assign(state, {
        text: { title, body: version.body },
        loaded: version,
        incoming: null,
      });
    });
    this.lookForNewerVersion();
  }

  /** Saves now. Resolves to whether everything typed so far is stored. */
  flush(): Promise<boolean> {
    this.cancelSave?.();
    this.unsavedSince = null;
    return this.turn.runExclusive(async () => {
      const edit = this.unsaved;
      try {
        if (edit) await this.save(edit);
        this.update((state) => (state.saveError = null));
        this.lookForNewerVersion();
        return true;
      } catch (error) {
        this.update((state) => (state.saveError = error as Error));
        this.saveAfter(RETRY_MS);
        return false;
      }
    });
  }

  /** Saves and stops following the note. If the save fails, the draft stays open and keeps trying. */
  async close(): Promise<boolean> {
    const isSaved = await this.flush();
    if (!isSaved) return false;
    this.stopWatching();
    if (this.ownEdits.made > 0 && !this.document?.hasCompany) {
      const { noteId } = this.current;
      await this.store
        .write(async (tx) => mayWrite(await loadAccess(tx, noteId)) && compactDocument(tx, noteId))
        .catch(this.store.log.failed('compacting a shared note'));
    }
    return true;
  }

  private async save(edit: TextEdit): Promise<void> {
    const { made } = this.ownEdits;
    const { id, note } = await this.store.write((tx) => saveText(tx, edit));
    this.ownEdits.saved = made;
    // A copy of a note has no document.
    const loaded = id === edit.id ? note : { ...note, live: undefined };
    if (loaded.live?.id !== this.document?.id) this.document = null;
    this.update((state) => {
      // A conflict copy has a title of its own.
      if (state.text.title === edit.text.title) state.text.title = note.title;
      Object.assign(state, { noteId: id, loaded, incoming: null });
    });
  }

  /** Makes what the document now holds this device's to save. */
  private countEdit(): void {
    this.ownEdits.made++;
    this.events.emit('change');
    this.saveSoon();
  }

  /** Takes the typing to a note of the user's own, if they have any that the shared one lacks. */
  private leaveSharedNote(kept?: SavedText): void {
    if (this.unsaved) {
      void this.flush();
      return;
    }
    this.rights.acceptReading();
    if (kept) {
      this.document = null;
      const moved = { noteId: kept.id, loaded: kept.note, incoming: null };
      this.update((state) => Object.assign(state, moved));
      // The screen may also show what others have typed live.
      if (!this.isSaved) this.saveSoon();
    }
    this.lookForNewerVersion();
  }

  private saveSoon(): void {
    const now = this.clock.now().getTime();
    this.unsavedSince ??= now;
    this.saveAfter(Math.min(AUTOSAVE_MS, this.unsavedSince + LONGEST_UNSAVED_MS - now));
  }

  private saveAfter(milliseconds: number): void {
    this.cancelSave?.();
    this.cancelSave = this.clock.after(milliseconds, () => void this.flush());
  }

  private lookForNewerVersion(): void {
    const look = async () => {
      const { stored, news } = await this.store.read(async (db) => {
        const { noteId, loaded } = this.current;
        const stored = await loadForEditing(db, noteId, loaded.live);
        return { stored, news: await this.rights.look(db, noteId, stored, loaded) };
      });
      if (news?.kind === 'shut-out') {
        this.leaveSharedNote(news.kept);
        return;
      }
      if (!stored) return;
      const isMerged = this.mergeIn(stored);
      // What the owner was shown would otherwise vanish with the open note.
      if (news && this.document && this.document.body !== stored.body) this.countEdit();
      if (isMerged || this.unsaved) return;
      this.update((state) => {
        if (stored.body !== state.text.body) state.incoming = stored;
        else {
          state.text.title = stored.title;
          Object.assign(state, { loaded: stored, incoming: null });
        }
      });
    };
    // A missed look costs nothing: the next save compares versions anyway.
    this.turn.runExclusive(look).catch(this.store.log.failed('following an open note'));
  }

  /** Says whether the open document has dealt with this version. */
  private mergeIn(stored: NotePayload): boolean {
    const { document } = this;
    if (!document) return false;
    if (stored.live?.id === document.id) document.mergeStored(this.current.loaded, stored);
    else if (this.unsaved) return true;
    else {
      this.document = null;
      this.update((state) => (state.text.body = stored.body));
    }
    this.update((state) => {
      state.text.title = mergeTitles(state.loaded.title, state.text.title, stored.title);
      state.loaded = stored;
    });
    return true;
  }

  private update(recipe: (state: DraftState) => unknown): void {
    const before = this.current;
    this.current = produce(before, (state) => void recipe(state));
    if (this.current !== before) this.events.emit('change');
  }
}
