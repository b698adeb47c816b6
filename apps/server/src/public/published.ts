import { parseResourceId } from '@shn/protocol';
import { resolve } from 'node:path';
import * as z from 'zod';
import type { Context } from '../context/context';
import { parseIds } from '../database/schema';
import { FileStore } from '../resources/file-store';
import { isUnproven } from '../tables/shared-files';
import { findLinkWithNote, listLinkTerms, type LinkTerms } from '../tables/links';
import { readActiveKeyId } from '../tables/users';

const contentSchema = z.object({
  title: z.string(),
  body: z.string(),
  deletedAt: z.null().optional(),
  files: z.array(z.object({ id: z.string(), filename: z.string(), mime: z.string() })).catch([]),
});
export type PlainNote = z.infer<typeof contentSchema>;

export interface LinkVersion {
  linkId: string;
  /** Changes whenever the note does. */
  version: string;
}

interface PublishedLink extends LinkVersion {
  token: string;
  /** Where one of the note's files is, in one form. Undefined for any other, or if it is not there. */
  pathOf: (resourceId: string) => Promise<string | undefined>;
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
  const row = await findLinkWithNote(db, by, value);
  if (!row || !(await isInForce(context, row))) return null;

  const pathOf = async (id: string) => {
    const [{ owner_id, item_id }, file_id] = [row, parseResourceId(id).fileId];
    if (
      !parseIds(row.file_ids).includes(file_id) ||
      (await isUnproven(db, { owner_id, item_id, file_id }))
    )
      return undefined;
    const files = new FileStore(context.filesFolder, owner_id);
    return (await files.state(id)).complete ? resolve(files.pathOf(id)) : undefined;
  };
  const common = { linkId: row.id, token: row.token, version: row.lineage, pathOf };
  if (row.key_id) return row.snapshot ? { ...common, snapshot: row.snapshot } : null;
  const note = contentSchema.safeParse(JSON.parse(row.content ?? 'null')).data;
  return note ? { ...common, note } : null;
}

/** Those of `ids` that are valid, judged without loading their notes. */
export async function findLinksInForce(context: Context, ids: string[]): Promise<LinkVersion[]> {
  const links: LinkVersion[] = [];
  for (const link of await listLinkTerms(context.db, ids))
    if (await isInForce(context, link)) links.push({ linkId: link.id, version: link.lineage });
  return links;
}

/** A link ends when it expires, and when its owner turns encryption on or off or changes the key. */
async function isInForce({ db, now }: Context, link: LinkTerms): Promise<boolean> {
  if (link.expires_at && new Date(link.expires_at) <= now()) return false;
  return (link.key_id ?? undefined) === (await readActiveKeyId(db, link.owner_id));
}
