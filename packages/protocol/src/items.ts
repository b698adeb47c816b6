import * as z from 'zod';
import { keyringSchema } from './keyring';
import { LIMITS } from './limits';
import { lineageSchema } from './lineage';
import { linkSchema } from './links';
import { namedPersonSchema } from './people';
import { epochSchema, rosterSchema } from './shares';

/** Lower case only, so that an id is also a safe and distinct file name everywhere. */
export const idSchema = z.string().regex(/^[0-9a-z][0-9a-z-]{0,63}$/, 'Expected an id');

export const idParamsSchema = z.object({ id: idSchema });

const itemFields = {
  /** Open-ended: the server stores types that it has never heard of. */
  type: z.string().regex(/^[a-zA-Z][\w-]{0,31}$/),
  /** In a write, the revision that it is based on (0 for a new item). Otherwise the current one. */
  revision: z.int().min(0),
  updatedAt: z.iso.datetime({ offset: true }).max(40),
  content: z.union([z.record(z.string(), z.unknown()), z.string()]).optional(),
  cipherText: z.string().optional(),
  /** The owner's master key that `cipherText` is under. */
  keyId: keyringSchema.shape.keyId.optional(),
  deleted: z.boolean().optional(),
  fileIds: z.array(idSchema).max(LIMITS.filesPerNote).optional(),
  /** On a note or notebook that is or was shared. Only its owner writes one; leaving it out keeps it. */
  roster: rosterSchema.optional(),
  /** In an encrypted shared notebook, the key that `cipherText` is under. */
  epoch: epochSchema.optional(),
};

/** Higher than that of every version that an item builds on, even one its lineage has forgotten. */
const generationSchema = z
  .int()
  .min(1)
  .max(2 ** 48);

export const itemWriteSchema = z
  .object({
    ...itemFields,
    lineage: lineageSchema.optional(),
    generation: generationSchema.optional(),
    /** The shared notebook that it is in. Null takes it out of one; leaving it out keeps it there. */
    spaceId: idSchema.nullish(),
    /** The serial of the item's own roster that the writer knows the server to hold. */
    rosterSerial: z.int().min(0).optional(),
    /** Marks an item as someone else's, so that it never becomes the writer's own. */
    ownerId: z.guid().optional(),
  })
  .refine(
    ({ content, cipherText, deleted }) =>
      deleted ? content === undefined : (content === undefined) !== (cipherText === undefined),
    'Expected exactly one of content and cipherText, or deleted',
  )
  .refine(({ keyId, cipherText }) => !keyId || cipherText, 'A keyId needs cipherText');

const pushedItemSchema = itemWriteSchema.safeExtend({
  id: idSchema,
  /** Its `cipherText` only names the chunks that the item's current revision has. */
  isOutline: z.boolean().optional(),
});
export type PushedItem = z.infer<typeof pushedItemSchema>;

export const itemSchema = z.object({
  id: idSchema,
  ...itemFields,
  lineage: lineageSchema,
  generation: z.int(),
  /** The shared notebook that it is in, whose roster then stands for its own. */
  spaceId: idSchema.optional(),
  /** When the server accepted this revision, by the server's clock. */
  storedAt: z.string(),
  /** Shares that have ended, even if the roster names them. */
  leftShareIds: z.array(z.string()).optional(),
});
export type Item = z.infer<typeof itemSchema>;

export const cursorSchema = z.string().max(200);

export const deltaQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  scale: z.coerce.number().int().min(1).max(LIMITS.pageScale).default(1),
  /** Large encrypted items may then come as outlines. */
  outlines: z.literal('1').optional(),
});
export type DeltaQuery = z.infer<typeof deltaQuerySchema>;

/** Someone else's item that this account may no longer see. */
const withdrawalSchema = z.object({
  id: idSchema,
  /** The note's as it was withdrawn, which tells a member whether their edits are in it. */
  lineage: lineageSchema.optional(),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

/** A shared notebook, or all of the notes of one person, waiting to be accepted. */
const invitationSchema = z.object({
  id: z.guid(),
  from: z.string(),
  /** That person's display name. */
  name: z.string().optional(),
  /** The notebook, for its title. */
  item: itemSchema.optional(),
  noteCount: z.int().optional(),
});
export type WireInvitation = z.infer<typeof invitationSchema>;

export const deltaSchema = z.object({
  /** A page that has anything from a shared notebook has that notebook too, as it is now. */
  items: z.array(itemSchema),
  /** On the last page. */
  invitations: z.array(invitationSchema).optional(),
  /** On the last page: the shares of this account's notebooks that are yet to be accepted. */
  unanswered: z.array(z.guid()).optional(),
  withdrawn: z.array(withdrawalSchema).optional(),
  /** All the public links of this account's own notes on the page. */
  links: z.array(linkSchema).optional(),
  /** This account and everyone on the page's rosters, with or without a name. */
  people: z.array(namedPersonSchema).optional(),
  /** After a restore, all the notes whose links and shares wait for their owner's sync. */
  shut: z.array(idSchema).optional(),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /** Items still to come after this page; an upper bound, for progress bars. */
  remaining: z.int(),
  serverTime: z.string(),
  /** Changes whenever one of the account's files comes or goes, by a restore too. */
  filesMark: z.string().optional(),
  /** At least as new as any item on the page. Left out if the account never had one. */
  keyring: keyringSchema.optional(),
});
export type Delta = z.infer<typeof deltaSchema>;

export const batchSchema = z.object({
  cursor: cursorSchema.optional(),
  items: z
    .array(pushedItemSchema)
    .max(LIMITS.batchItems)
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      'An id appears twice',
    ),
});
export type Batch = z.infer<typeof batchSchema>;

/** With `keys-changed`, a space has another roster or key by now, or is about to. */
const refusalSchema = z.enum([
  'too-large',
  'forbidden',
  'invalid-request',
  'keys-changed',
  'quota-exceeded',
]);
export type Refusal = z.infer<typeof refusalSchema>;

export const writeResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('stored'), revision: z.int(), storedAt: z.string() }),
  /** The server holds another revision; the delta feed brings it. */
  z.object({ id: idSchema, status: z.literal('conflict') }),
  /** An outline named a chunk that the server lacks, so the item must be sent whole. */
  z.object({ id: idSchema, status: z.literal('incomplete') }),
  z.object({
    id: idSchema,
    status: z.literal('refused'),
    reason: refusalSchema,
  }),
]);
export type WriteResult = z.infer<typeof writeResultSchema>;

export const batchResultSchema = z.object({
  results: z.array(writeResultSchema),
  /** Replaces the cursor that was sent. It skips this batch if nothing else came before it. */
  cursor: cursorSchema,
});
export type BatchResult = z.infer<typeof batchResultSchema>;
