// One rule serves for sharing a notebook, unsharing it, moving things in and out, and mending what
// devices did apart: each of this account's items belongs in the space that its parent is in.
import { hasFixedId } from '../../model';
import type { Home, Homes } from './homes';
import { arrange } from './tree';

/** What the user has asked for. Without it, nothing that is shared by itself loses its members. */
export interface Intent {
  /** By item, the notebook that it moves to. */
  moves?: Map<string, string | null>;
  /** A shared notebook that takes in everything under it. */
  absorbingId?: string;
}

/** One of this account's notes or notebooks, as it is now. */
export interface Housed {
  id: string;
  title: string;
  deletedAt: string | null;
  parentId: string | null;
  /** The shared notebook that it is placed in. */
  placedIn: string | null;
  /** A private parent beside a place. A device that had yet to hear of the sharing moved it there. */
  filedIn: string | null;
  /** It has members of its own. */
  isLent: boolean;
  /** It is placed where its owner has not moved it: made there or, with the server's help, a member's forgery. */
  isUnvouched: boolean;
}

/** What a notebook passes on to its children. */
interface Legacy {
  spaceId: string | null;
  isLive: boolean;
  isAbsorbing: boolean;
  /** Whether private items that merely name it as their parent follow it into its space. */
  draws: boolean;
}

/** Works out new homes: the notebooks' at once, and then those of the notes that it is given. */
export class HomePlan {
  readonly homes: Homes = { notes: new Map(), notebooks: new Map() };
  private readonly notebooks: Map<string | null, Housed>;
  private readonly legacies = new Map<string | null, Legacy>();
  private readonly moves: Map<string, string | null>;

  constructor(notebooks: Housed[], { moves, absorbingId }: Intent) {
    this.moves = moves ?? new Map<string, string | null>();
    this.notebooks = new Map(notebooks.map((notebook) => [notebook.id, notebook]));
    // Arranging cuts a cycle, which makes a stray of one of its notebooks.
    const wanted = arrange(notebooks).map((shown) => {
      const notebook = this.notebooks.get(shown.id) as Housed;
      return { ...notebook, wantedId: this.parentFor(notebook.placedIn ? shown : notebook) };
    });
    for (const { id, parentId, wantedId } of arrange(
      wanted.map((it) => ({ ...it, parentId: it.wantedId })),
    )) {
      const notebook = this.notebooks.get(id) as Housed;
      // One that is nested too deeply is shown at the top level, and stays in its parent's space.
      const legacy = this.legacies.get(parentId ?? wantedId);
      const spaceId = this.spaceFor(notebook, legacy);
      record(this.homes.notebooks, notebook, { notebookId: wantedId, spaceId });
      this.legacies.set(id, {
        spaceId: spaceId ?? (notebook.isLent && !notebook.placedIn ? id : null),
        draws: !notebook.isUnvouched,
        isLive: !notebook.deletedAt,
        isAbsorbing: this.moves.has(id) || id === absorbingId || !!legacy?.isAbsorbing,
      });
    }
  }

  /** The notebooks that will be shared, each with its space. */
  get shared(): { id: string; spaceId: string }[] {
    return [...this.legacies].flatMap(([id, { spaceId }]) =>
      id && spaceId ? { id, spaceId } : [],
    );
  }

  addNote(note: Housed): void {
    const notebookId = this.parentFor(note);
    const spaceId = this.spaceFor(note, this.legacies.get(notebookId));
    record(this.homes.notes, note, { notebookId, spaceId });
  }

  private parentFor({ id, parentId, placedIn, filedIn }: Housed): string | null {
    if (this.moves.has(id)) return this.moves.get(id) ?? null;
    if (!placedIn) return parentId;
    if (filedIn) return filedIn;
    // An editor may have put it in a notebook that has meanwhile left the space, or gone.
    const isStray = (this.notebooks.get(parentId)?.placedIn ?? parentId) !== placedIn;
    return isStray ? placedIn : parentId;
  }

  private spaceFor({ id, placedIn, deletedAt, isLent }: Housed, legacy?: Legacy): string | null {
    if (!legacy?.spaceId || legacy.spaceId === placedIn) return legacy?.spaceId ?? null;
    const keepsOwnMembers = isLent && !placedIn && !this.moves.has(id) && !legacy.isAbsorbing;
    const isDrawn = legacy.draws || !!placedIn || this.moves.has(id);
    const mayEnter = isDrawn && legacy.isLive && !deletedAt && !hasFixedId(id) && !keepsOwnMembers;
    return mayEnter ? legacy.spaceId : null;
  }
}

function record(homes: Map<string, Home>, item: Housed, home: Home): void {
  const isSettled =
    home.spaceId === item.placedIn &&
    home.notebookId === item.parentId &&
    !(item.placedIn && item.filedIn);
  if (!isSettled) homes.set(item.id, home);
}
