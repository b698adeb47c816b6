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
  /** The note's key, for this member alone. */
  wrappedKey: short.optional(),
});
export type Member = z.infer<typeof memberSchema>;

/**
 * Who may see a note. It is stored with the note, so that members, key and cipher text change in
 * one compare-and-swap. Every roster of an encrypted note brings a new key.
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
  /** The owner's master key, and the note's key under it. Left out while the note is plain. */
  seal: z.object({ keyId: keyringSchema.shape.keyId, ownerKey: short }).optional(),
  signature: short.optional(),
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
