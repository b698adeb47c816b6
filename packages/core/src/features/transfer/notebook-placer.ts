import type { PlainNotebook } from '@shn/formats';
import { LIMITS } from '@shn/protocol';
import { nameKey, PAYLOAD_VERSION, shortenTitle, type Content } from '../../model';
import type { NotebookRow } from '../notebooks/tree';
import type { Identities } from './identities';

const placeOf = (parentId: string | null, title: string) => `${parentId ?? ''}/${nameKey(title)}`;

/**
 * Finds the notebook here for each one in an import: the same one from an earlier import, or one
 * with that title in that place, or a new one.
 */
export class NotebookPlacer {
  private readonly incoming = new Map<string, PlainNotebook>();
  private readonly placed = new Map<string, string | null>();
  /** Those that have notes, and so are made only when one of those is new. */
  private readonly occupied = new Set<string>();
  private readonly existing: Map<string, NotebookRow>;
  private readonly unclaimed: Map<string, string>;
  private created: Content<'notebook'>[] = [];

  constructor(
    existing: NotebookRow[],
    private readonly identities: Identities,
    private readonly newId: () => string,
    private readonly now: string,
  ) {
    this.existing = new Map(existing.map((notebook) => [notebook.id, notebook]));
    const live = existing.filter(({ deletedAt }) => !deletedAt);
    this.unclaimed = new Map(live.map(({ id, parentId, title }) => [placeOf(parentId, title), id]));
  }

  declare(notebook: PlainNotebook): void {
    if (!this.incoming.has(notebook.id)) this.incoming.set(notebook.id, notebook);
  }

  /** For a note that is here already, whose notebook the user may have removed on purpose. */
  passOver(sourceId: string | undefined): void {
    for (let id = sourceId; id && !this.occupied.has(id); id = this.incoming.get(id)?.parentId) {
      this.occupied.add(id);
    }
  }

  place(sourceId: string | undefined, climbed = 1): string | null {
    const notebook = sourceId === undefined ? undefined : this.incoming.get(sourceId);
    if (!notebook || climbed > LIMITS.notebookDepth) return null;
    if (!this.placed.has(notebook.id)) {
      // Ends the climb if notebooks are each other's parents.
      this.placed.set(notebook.id, null);
      this.placed.set(notebook.id, this.findOrCreate(notebook, climbed));
    }
    return this.placed.get(notebook.id) ?? null;
  }

  placeEmptyNotebooks(): void {
    for (const id of this.incoming.keys()) {
      if (!this.occupied.has(id) && !this.identities.inward.has(id)) this.place(id);
    }
  }

  /** The notebooks made since the last call, which the caller must write. */
  takeCreated(): Content<'notebook'>[] {
    const { created } = this;
    this.created = [];
    return created;
  }

  private findOrCreate(
    { id: sourceId, trashed, ...notebook }: PlainNotebook,
    climbed: number,
  ): string {
    const known = this.existing.get(this.identities.inward.get(sourceId) ?? '');
    if (known && (trashed || !known.deletedAt)) return known.id;

    const parentId = this.place(notebook.parentId, climbed + 1);
    const title = shortenTitle(notebook.title.trim()).trim() || 'Untitled';
    const namesake = trashed ? undefined : this.unclaimed.get(placeOf(parentId, title));
    if (namesake) {
      this.unclaimed.delete(placeOf(parentId, title));
      return namesake;
    }
    const id = this.newId();
    const times = { createdAt: this.now, deletedAt: trashed ? this.now : null };
    this.created.push({
      id,
      type: 'notebook',
      payload: { v: PAYLOAD_VERSION, title, parentId, sourceId, ...times },
    });
    return id;
  }
}
