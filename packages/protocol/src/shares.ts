import * as z from 'zod';
import { emailSchema } from './accounts';
import { keyringSchema } from './keyring';
import { LIMITS } from './limits';

const short = z.string().max(200);

const permissionSchema = z.enum(['read', 'edit']);
export type Permission = z.infer<typeof permissionSchema>;

export const personQuerySchema = z.object({ email: emailSchema });

export const personSchema = z.object({
  userId: z.guid(),
  email: emailSchema,
  /** Left out while the account has encryption off. */
  publicKeys: keyringSchema.shape.publicKeys.optional(),
});
export type Person = z.infer<typeof personSchema>;

const memberSchema = personSchema.extend({
  shareId: z.guid(),
  permission: permissionSchema,
  createdAt: short,
  /** The space's key, for this member alone. */
  wrappedKey: short.optional(),
});
export type Member = z.infer<typeof memberSchema>;

/** Names one of the keys that a space has had. */
export const epochSchema = z.string().regex(/^[0-9a-f]{16}$/);

/**
 * Who may see a space: a note, or a notebook and all that is in it. It is stored with that note or
 * notebook, so that members, key and cipher text change in one compare-and-swap.
 */
export const rosterSchema = z.object({
  serial: z
    .int()
    .min(1)
    .max(2 ** 48),
  owner: personSchema,
  members: z
    .array(memberSchema)
    .max(LIMITS.membersPerNote)
    .refine(
      (members) => new Set(members.map(({ userId }) => userId)).size === members.length,
      'A member appears twice',
    ),
  /** Left out while the space is plain. */
  seal: z
    .object({
      /** The owner's master key, and the space's key under it. */
      keyId: keyringSchema.shape.keyId,
      ownerKey: short,
      /** The name of the space's key, and its former keys under it. Version 1.4.0 wrote neither. */
      epoch: epochSchema.optional(),
      formerKeys: z
        .string()
        .max(LIMITS.formerKeys * 100)
        .optional(),
    })
    .optional(),
  signature: short.optional(),
  /**
   * The owner's word that the space was plain at that serial. A later plain roster carries it on, since
   * a script, or a device that never had the keys, cannot sign one.
   */
  plainAt: z
    .object({ serial: z.int(), publicKeys: keyringSchema.shape.publicKeys, signature: short })
    .optional(),
});
export type Roster = z.infer<typeof rosterSchema>;

export const newUserShareSchema = z.object({
  noteId: short,
  type: z.literal('user'),
  recipientEmail: emailSchema,
  permission: permissionSchema.default('read'),
});
export type NewUserShare = z.infer<typeof newUserShareSchema>;

export const shareSchema = z.object({
  id: z.guid(),
  noteId: z.string(),
  type: z.literal('user'),
  recipientEmail: z.string(),
  permission: permissionSchema,
  createdAt: z.string(),
});
export type Share = z.infer<typeof shareSchema>;

/** Whether to take what a person shares without limit, or nothing of it. */
export const contactSchema = z.object({
  email: emailSchema,
  state: z.enum(['accepted', 'blocked']),
});
export type Contact = z.infer<typeof contactSchema>;
