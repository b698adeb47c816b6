import * as z from 'zod';
import { dequal } from 'dequal';
import { applySplices, splicesBetween, type Splice } from './diff/splices';
import { fileSchema, type NotePayload } from './payloads';

/** By the word of the device that wrote the text. Before its first sign-in, that knows no address. */
const authorSchema = z.object({
  email: z.string().max(254).nullable(),
  device: z.string().max(100),
});
export type Author = z.infer<typeof authorSchema>;

/** `at` is the note's `updatedAt`, so that a script or an older app does not edit in another's name. */
const stampSchema = authorSchema.extend({ at: z.string() });

export function authorOf({ editedBy, updatedAt }: NotePayload): Author | null {
  const { data } = stampSchema.safeParse(editedBy);
  return data?.at === updatedAt ? { email: data.email, device: data.device } : null;
}

const pastTextSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** Those that the body links to. */
  files: z.array(fileSchema),
  editedAt: z.iso.datetime(),
  /** That of the write, which orders versions of one moment. */
  generation: z.int(),
  author: authorSchema.nullable(),
  /** Under encryption: it has been in a form in which someone without the note's key could write it. */
  isUnverified: z.boolean(),
});
/** What a note once was. */
export type PastText = z.infer<typeof pastTextSchema>;

const spliceSchema = z.tuple([z.int().min(0), z.int(), z.string()]);
/** Overlapping splices could make a huge text out of a small one. */
const areInOrder = (splices: Splice[]) =>
  splices.every(([from, to], index) => (splices[index - 1]?.[1] ?? 0) <= from && from <= to);

const partSchema = pastTextSchema
  .omit({ body: true })
  .partial({ files: true })
  .extend({ splices: z.array(spliceSchema).refine(areInOrder) });

/** The content of a version on the wire: whole, or as what it changes in `base`. */
export function packText(text: PastText, base?: PastText): object {
  const { title, body, files, editedAt, generation, author, isUnverified } = text;
  const facts = { title, editedAt, generation, author, isUnverified };
  if (!base) return { ...facts, body, files };
  const splices = splicesBetween(base.body, body);
  return { ...facts, splices, ...(!dequal(files, base.files) && { files }) };
}

/** Undefined if `content` is not what `packText` makes. */
export function unpackText(content: unknown, base?: PastText): PastText | undefined {
  if (!base) return pastTextSchema.safeParse(content).data;
  const { data } = partSchema.safeParse(content);
  if (!data) return undefined;
  const { splices, files = base.files, ...facts } = data;
  const isUnverified = facts.isUnverified || base.isUnverified;
  return { ...facts, body: applySplices(base.body, splices), files, isUnverified };
}
