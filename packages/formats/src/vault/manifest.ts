import * as z from 'zod';

/** Obsidian ignores a folder that starts with a dot. */
export const MANIFEST_PATH = '.self-hosted-notes/export.json';
export const TRASH_FOLDER = '.trash';
export const FILES_FOLDER = '_resources';

const id = z.string().regex(/^[0-9a-f]{32}$/);

/** What folders and file names cannot hold. An export imports without it too. */
export const manifestSchema = z.object({
  notebooks: z.array(
    z.object({
      folder: z.string(),
      id,
      title: z.string(),
      parentId: id.optional(),
      trashed: z.boolean().optional(),
    }),
  ),
  tags: z.array(
    z.object({
      title: z.string(),
      group: z.string().optional(),
      position: z.number().optional(),
      query: z.string().optional(),
    }),
  ),
  /** By path. */
  files: z.record(z.string(), z.object({ name: z.string(), mime: z.string() })),
  /** By note id, the paths of files that the note holds but does not link to. */
  unlinked: z.record(id, z.array(z.string())),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function emptyManifest(): Manifest {
  return { notebooks: [], tags: [], files: {}, unlinked: {} };
}
