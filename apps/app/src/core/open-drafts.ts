import type { Core, NoteDraft, TextEdit } from '@shn/core';

/** The notes being edited. One whose save failed stays here, with its text, until it is reopened. */
export class OpenDrafts {
  private readonly drafts = new Set<NoteDraft>();
  private readonly unsavedAndLeft = new Set<NoteDraft>();
  private lastRelease: Promise<unknown> = Promise.resolve();

  constructor(private readonly notes: Core['notes']) {}

  async open(id: string): Promise<NoteDraft> {
    // Reopening a note must see what leaving it saved.
    await this.lastRelease;
    const left = [...this.unsavedAndLeft].find((draft) => draft.getState().noteId === id);
    const draft = left ?? (await this.notes.open(id));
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
}
