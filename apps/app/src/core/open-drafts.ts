import type { Core, NoteDraft, TextEdit } from '@shn/core';
import { Store } from '../ui/store';

/** Time for the screens' queries to hear of a save, so that no "Synced" flashes up in between. */
const SETTLING_MS = 250;

/** The notes being edited. One whose save failed stays here, with its text, until it is reopened. */
export class OpenDrafts {
  /** Whether any holds text that is not stored, or has only just been. */
  readonly hasUnsaved = new Store(false);
  private settling: ReturnType<typeof setTimeout> | undefined;
  private readonly drafts = new Set<NoteDraft>();
  private readonly unsavedAndLeft = new Set<NoteDraft>();
  private lastRelease: Promise<unknown> = Promise.resolve();

  constructor(private readonly notes: Core['notes']) {}

  async open(id: string): Promise<NoteDraft> {
    // Reopening a note must see what leaving it saved.
    await this.lastRelease;
    const left = [...this.unsavedAndLeft].find((draft) => draft.getState().noteId === id);
    const draft = left ?? (await this.notes.open(id));
    if (!left) draft.subscribe(() => this.noticeUnsaved());
    this.unsavedAndLeft.delete(draft);
    this.drafts.add(draft);
    return draft;
  }

  /** Saves and closes. Resolves to whether the text is stored. */
  release(draft: NoteDraft): Promise<boolean> {
    const release = draft.close().then((isSaved) => {
      if (isSaved) this.drafts.delete(draft);
      else this.unsavedAndLeft.add(draft);
      return isSaved;
    });
    this.lastRelease = release;
    return release;
  }

  get unsaved(): TextEdit[] {
    return [...this.drafts].flatMap((draft) => draft.unsaved ?? []);
  }

  /** Resolves to whether all typed text is stored. */
  async saveAll(): Promise<boolean> {
    const results = await Promise.all([...this.drafts].map((draft) => draft.flush()));
    return results.every(Boolean);
  }

  private noticeUnsaved(): void {
    clearTimeout(this.settling);
    if ([...this.drafts].some((draft) => !draft.isSaved)) this.hasUnsaved.set(true);
    else if (this.hasUnsaved.get())
      this.settling = setTimeout(() => this.hasUnsaved.set(false), SETTLING_MS);
  }
}
