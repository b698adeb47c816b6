import * as z from 'zod';
import { cursorSchema, idSchema } from './items';
import { keyringSchema } from './keyring';
import { LIMITS } from './limits';
import { epochSchema } from './shares';

const { batchVersions, versionsPerNote } = LIMITS.history;

/** The shares of one space that stood while a text was the note's. Only those members get its version. */
const audienceSchema = z.object({
  spaceId: idSchema,
  shareIds: z.array(z.guid()).max(LIMITS.membersPerNote),
});
export type VersionAudience = z.infer<typeof audienceSchema>;

const versionKeySchema = z.object({ noteId: idSchema, id: idSchema });
export type VersionKey = z.infer<typeof versionKeySchema>;

/** A version's clear fields that never change. Its cipher text opens beside exactly these. */
const versionHeaderSchema = versionKeySchema.extend({
  /** The whole version, of the same note and audience, that this one is stored against. */
  baseId: idSchema.optional(),
  /** Left out for the note's private life, which is its owner's alone. */
  audience: audienceSchema.optional(),
});
export type VersionHeader = z.infer<typeof versionHeaderSchema>;

const versionFormSchema = z.object({
  /** The owner's master key. Left out in the clear. */
  keyId: keyringSchema.shape.keyId.optional(),
  /** The key of the audience's space that `data` is under, if not the master key itself. */
  epoch: epochSchema.optional(),
  /** JSON, or a box of it. The server does not read it. */
  data: z.string().max(LIMITS.cipherTextBytes),
});
export type VersionForm = z.infer<typeof versionFormSchema>;

/** Milliseconds, so that no two clocks need agree. */
const ageSchema = z
  .int()
  .min(0)
  .max(2 ** 41);

const wireVersionSchema = versionHeaderSchema.extend({
  ...versionFormSchema.shape,
  /** Since the text was replaced. */
  age: ageSchema,
  /** Since something that it holds was removed from the note, if anything was. */
  removalAge: ageSchema.optional(),
  /** Of the whole body, for thinning. */
  length: z.int().min(0).max(LIMITS.cipherTextBytes),
});
export type WireVersion = z.infer<typeof wireVersionSchema>;

export const ageOf = (time: string, now: string): number =>
  Math.min(2 ** 41, Math.max(0, Date.parse(now) - Date.parse(time)));
export const timeOf = (age: number, now: string): string =>
  new Date(Math.max(0, Date.parse(now) - age)).toISOString();

export const versionBatchSchema = z.object({
  cursor: cursorSchema.optional(),
  versions: z.array(wireVersionSchema).max(batchVersions),
});
export type VersionBatch = z.infer<typeof versionBatchSchema>;

/** The first two say how the server holds the version, whoever sent it first. */
const versionStatusSchema = z.enum(['whole', 'part', 'no-base', 'no-room', 'refused']);
export type VersionStatus = z.infer<typeof versionStatusSchema>;

export const versionResultsSchema = z.object({
  /** In the order of the batch. */
  results: z.array(versionStatusSchema),
  cursor: cursorSchema,
});
export type VersionResults = z.infer<typeof versionResultsSchema>;

export const historyQuerySchema = z.object({
  noteId: idSchema,
  except: z
    .array(idSchema)
    .max(2 * versionsPerNote)
    .default([]),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const versionPageSchema = z.object({
  versions: z.array(wireVersionSchema),
  hasMore: z.boolean(),
});
export type VersionPage = z.infer<typeof versionPageSchema>;

/** The last version of the page before. */
export const unconvertedQuerySchema = versionKeySchema.partial();

export const conversionSchema = z.object({
  /** A version without a form is deleted. */
  versions: z
    .array(versionKeySchema.extend({ form: versionFormSchema.optional() }))
    .max(batchVersions),
});
export type Conversion = z.infer<typeof conversionSchema>;
