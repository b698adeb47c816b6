import * as z from 'zod';
import type { Context } from '../context';
import { parseIds } from '../shares/members';
import { isInForce, linksWithNotes } from './in-force';
import type { LinkVersion } from './renditions';

const contentSchema = z.object({
  title: z.string(),
  body: z.string(),
  deletedAt: z.null().optional(),
  files: z.array(z.object({ id: z.string(), filename: z.string(), mime: z.string() })).catch([]),
});
export type PlainNote = z.infer<typeof contentSchema>;

interface PublishedLink extends LinkVersion {
  token: string;
  /** In whose folder one of the note's files is. Undefined for any other file. */
  findHolder: (fileId: string) => Promise<string | undefined>;
}
export type PublishedPlain = PublishedLink & { note: PlainNote };
/** What a valid link gives: a plain note as it is now, or the snapshot of an encrypted one. */
export type Published = PublishedPlain | (PublishedLink & { snapshot: string });

/** Undefined for any file but an image. */
export function imageTypeOf({ mime }: PlainNote['files'][number]): string | undefined {
  return /^image\/[\w.+-]+$/.test(mime) ? mime : undefined;
}

/** Null if the link is unknown, revoked or expired, or its note is deleted or in Trash. */
export async function findPublished(
  context: Context,
  by: 'token' | 'id',
  value: string,
): Promise<Published | null> {
  const { db } = context;
  const row = await linksWithNotes(db)
    .select([
      'links.id',
      'token',
      'item_id',
      'snapshot',
      'content',
      'file_ids',
      'lineage',
      'roster',
    ])
    .where(`links.${by}`, '=', value)
    .executeTakeFirst();
  if (!row || !(await isInForce(context, row))) return null;

  const findHolder = async (fileId: string) => {
    if (!parseIds(row.file_ids).includes(fileId)) return undefined;
    if (!row.roster) return row.owner_id;
    const grant = await db
      .selectFrom('file_grants')
      .select('holder_id')
      .where('owner_id', '=', row.owner_id)
      .where('item_id', '=', row.item_id)
      .where('file_id', '=', fileId)
      .executeTakeFirst();
    return grant?.holder_id;
  };
  const common = { linkId: row.id, token: row.token, version: row.lineage, findHolder };
  if (row.key_id) return row.snapshot ? { ...common, snapshot: row.snapshot } : null;
  const note = contentSchema.safeParse(JSON.parse(row.content ?? 'null')).data;
  return note ? { ...common, note } : null;
}
