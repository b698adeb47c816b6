import type { Core } from '@shn/core';
import type { Position } from '@shn/editor/contract';
import * as z from 'zod';
import { log } from '../platform/log';
import { size } from '../theme/tokens';
import { Store } from '../ui/store';
import { forget, NO_TABS, tabsSchema } from './tabs';

const MOST_POSITIONS = 100;
/** Storing it would otherwise be in the way of the note that is being opened. */
const SAVE_DELAY_MS = 400;

const layoutSchema = z.object({
  tabs: tabsSchema.catch(NO_TABS),
  /** The list, and the note beside it, as they stood in the address. */
  place: z.record(z.string(), z.string()).catch({}),
  sidebarWidth: z.number().catch(size.sidebar),
  listWidth: z.number().catch(size.list),
  /** Of the first of two notes that are beside each other, from 0 to 1. */
  firstShare: z.number().catch(0.5),
  showsSidebar: z.boolean().catch(true),
  showsList: z.boolean().catch(true),
  isTextOnly: z.boolean().catch(false),
});
export type Layout = z.infer<typeof layoutSchema>;

const positionSchema = z.object({ anchor: z.int(), head: z.int(), top: z.int() });
const storedSchema = layoutSchema.extend({
  positions: z.array(z.tuple([z.string(), positionSchema])).catch([]),
});

/** What a window has open and how it is laid out, and where each note was left. It outlasts a restart. */
export class Workspace {
  readonly layout: Store<Layout>;
  /** By note, the one left longest ago first. */
  private readonly positions: Map<string, Position>;
  private saving: ReturnType<typeof setTimeout> | undefined;

  private constructor(
    private readonly core: Core,
    stored: unknown,
  ) {
    const { positions, ...layout } = storedSchema.parse(stored ?? {});
    this.layout = new Store(layout);
    this.positions = new Map(positions);
  }

  static async open(core: Core): Promise<Workspace> {
    const workspace = new Workspace(core, await core.settings.readWorkspace());
    const { id, ...list } = workspace.layout.get().place;
    // A note that has gone since, or was left blank, is no place to come back to.
    if (id && !(await core.notes.describe([id]))[0]?.name) workspace.update({ place: list });
    return workspace;
  }

  update(change: Partial<Layout>): void {
    this.layout.set({ ...this.layout.get(), ...change });
    this.saveSoon();
  }

  positionIn(noteId: string): Position | undefined {
    return this.positions.get(noteId);
  }

  rememberPosition(noteId: string, position: Position): void {
    this.positions.delete(noteId);
    this.positions.set(noteId, position);
    this.saveSoon();
  }

  /** Closes the tabs of those notes that are no longer on the device. */
  async forgetIfGone(noteIds: string[]): Promise<void> {
    const present = (await this.core.notes.describe(noteIds)).map(({ id }) => id);
    const gone = noteIds.filter((id) => !present.includes(id));
    if (gone.length > 0) this.update({ tabs: gone.reduce(forget, this.layout.get().tabs) });
  }

  /** Stores what has changed since the last time, if anything has. */
  async save(): Promise<void> {
    if (this.saving === undefined) return;
    clearTimeout(this.saving);
    this.saving = undefined;
    const positions = [...this.positions].slice(-MOST_POSITIONS);
    await this.core.settings
      .keepWorkspace({ ...this.layout.get(), positions })
      .catch(log.failed('keeping the layout'));
  }

  private saveSoon(): void {
    clearTimeout(this.saving);
    this.saving = setTimeout(() => void this.save(), SAVE_DELAY_MS);
  }
}
