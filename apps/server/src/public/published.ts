import * as z from 'zod';
import type { Context } from '../context/context';
import { parseIds } from '../database/schema';
import { findHolder } from '../tables/file-grants';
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
  /** In whose folder one of the note's files is. Undefined for any other file. */
  holderOf: (fileId: string) => Promise<string | undefined>;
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

  const holderOf = async (fileId: string) => {
    if (!parseIds(row.file_ids).includes(fileId)) return undefined;
    if (!row.roster && !row.space_id) return row.owner_id;
    return findHolder(db, { owner_id: row.owner_id, item_id: row.item_id, file_id: fileId });
  };
  const common = { linkId: row.id, token: row.token, version: row.lineage, holderOf };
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
