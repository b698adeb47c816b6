import * as z from 'zod';
import { keyringSchema } from './keyring';
import { LIMITS } from './limits';

const snapshotSchema = z.string().max(LIMITS.cipherTextBytes);
const expirySchema = z.iso.datetime({ offset: true }).max(40);

/** A link's own key, under the owner's master key, so that each of their devices can refresh it. */
const linkSealSchema = z.object({
  keyId: keyringSchema.shape.keyId,
  wrappedKey: z.string().max(200),
});

export const newLinkSchema = z.object({
  noteId: z.string().max(200),
  type: z.literal('public'),
  expiresAt: expirySchema.optional(),
  /** Both are needed while the owner has encryption on. */
  seal: linkSealSchema.optional(),
  snapshot: snapshotSchema.optional(),
});
export type NewLink = z.infer<typeof newLinkSchema>;

/** A link as the owner's device remembers it, for a server that has been restored to before it. */
export const lostLinkSchema = newLinkSchema.extend({
  token: z.string().regex(/^[\w-]{22,64}$/),
  createdAt: z.iso.datetime().max(40),
});
export type LostLink = z.infer<typeof lostLinkSchema>;

export const linkSchema = z.object({
  id: z.guid(),
  noteId: z.string(),
  type: z.literal('public'),
  permission: z.literal('read'),
  token: z.string().regex(/^[\w-]+$/),
  createdAt: z.string(),
  expiresAt: expirySchema.optional(),
  seal: linkSealSchema.optional(),
});
export type Link = z.infer<typeof linkSchema>;

/** Null while the note is in Trash. */
export const snapshotWriteSchema = z.object({ snapshot: snapshotSchema.nullable() });
