import * as z from 'zod';
import { DeviceValue } from './device-value';
import type { Queries } from './sql';
import type { Store } from './store';

export const SYNC_INTERVAL_MINUTES = { min: 1, max: 60 };
export const DOWNLOAD_CHOICES = ['always', 'wifi', 'on-demand'] as const;
export const TYPEFACES = ['sans', 'serif', 'mono'] as const;
export const LINE_WIDTHS = ['narrow', 'normal', 'wide', 'full'] as const;

export const NOTE_SORTS = ['updated', 'created', 'title'] as const;
export type NoteSort = (typeof NOTE_SORTS)[number];

const settingsSchema = z.looseObject({
  /** False until the user has chosen between keeping notes locally and connecting. */
  isWelcomed: z.boolean().default(false),
  appLock: z.boolean().default(false),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  /** These three are for a note's title and text. */
  typeface: z.enum(TYPEFACES).default('sans'),
  textScale: z.number().min(0.5).max(3).default(1),
  lineWidth: z.enum(LINE_WIDTHS).default('normal'),
  /** The user has dismissed the warning that their browser may erase the notes. */
  knowsOfEviction: z.boolean().default(false),
  /** A language tag, or `system`. */
  language: z.string().default('system'),
  /** When attachments that nobody has asked for are fetched. Uploads never wait. */
  downloads: z.enum(DOWNLOAD_CHOICES).default('always'),
  sort: z.enum(NOTE_SORTS).default('updated'),
  editorMode: z.enum(['edit', 'preview', 'split']).default('edit'),
  plainSource: z.boolean().default(false),
  /** Show a checklist's ticked items below it. */
  foldsTicked: z.boolean().default(false),
  spellCheck: z.boolean().default(true),
  /** Merge edits to different lines of a note, where otherwise there would be a conflict copy. */
  mergeEdits: z.boolean().default(false),
  /** Tell the server when reminders are due, so that it wakes this browser by Web Push. */
  pushReminders: z.boolean().default(false),
  collapsedNotebookIds: z.array(z.string()).default([]),
  pinnedNotebookIds: z.array(z.string()).default([]),
  /** The sidebar's sections and tags that are folded. */
  foldedLines: z.array(z.string()).default(['unused tags']),
  /** The sidebar's fixed places that are left out. */
  hiddenPlaces: z.array(z.string()).default([]),
  syncIntervalMinutes: z
    .int()
    .min(SYNC_INTERVAL_MINUTES.min)
    .max(SYNC_INTERVAL_MINUTES.max)
    .default(5),
});
export type SettingsValues = z.infer<typeof settingsSchema>;

const stored = new DeviceValue<Partial<SettingsValues>>('settings');
const workspace = new DeviceValue<unknown>('workspace');

/** This device's preferences. Only what the user changed is stored, so defaults can improve. */
export class Settings {
  constructor(private readonly store: Store) {}

  get(): Promise<SettingsValues> {
    return this.store.read(readSettings);
  }

  update(changes: Partial<SettingsValues>): Promise<void> {
    return this.store.write(async (tx) => {
      const chosen = { ...(await stored.get(tx)), ...changes };
      settingsSchema.parse(chosen);
      await stored.set(tx, chosen);
      tx.announce('settings');
    });
  }

  /** What the app last gave to `keepWorkspace`, or null. It goes when the device's notes are replaced. */
  readWorkspace(): Promise<unknown> {
    return this.store.get(workspace);
  }

  /** Keeps what is open and where, as JSON. Nobody is told: each window has its own until it restarts. */
  keepWorkspace(layout: object): Promise<void> {
    return this.store.write((tx) => workspace.set(tx, layout));
  }
}

export async function readSettings(db: Queries): Promise<SettingsValues> {
  return settingsSchema.parse((await stored.get(db)) ?? {});
}

/** The settings are the device's, so they outlast a change of its notes. */
export async function keepingSettings(db: Queries, replace: () => Promise<void>): Promise<void> {
  const chosen = await stored.get(db);
  await replace();
  await stored.set(db, chosen);
}
