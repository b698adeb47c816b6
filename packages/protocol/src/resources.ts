import * as z from 'zod';
import { idSchema } from './items';
import { LIMITS } from './limits';

/** How the server holds a file. Each form is a resource of its own. */
export const FILE_FORMS = ['plain', 'sealed'] as const;
export type FileForm = (typeof FILE_FORMS)[number];

const SEALED_SUFFIX = '-sealed';

export function resourceIdOf(fileId: string, form: FileForm): string {
  return form === 'sealed' ? fileId + SEALED_SUFFIX : fileId;
}

export function parseResourceId(id: string): { fileId: string; form: FileForm } {
  return id.endsWith(SEALED_SUFFIX)
    ? { fileId: id.slice(0, -SEALED_SUFFIX.length), form: 'sealed' }
    : { fileId: id, form: 'plain' };
}

const byteCount = z.coerce.number().int().min(0);

/** Without `size`, the body is the whole file. With it, the body is the part from `offset` on. */
export const uploadQuerySchema = z.object({
  offset: byteCount.default(0),
  size: byteCount.optional(),
  /** Shared notes of one owner, separated by commas. The file goes to that owner, and their members may read it. */
  sharedIn: z.string().optional(),
});
export type UploadPart = z.infer<typeof uploadQuerySchema>;

export const uploadStateSchema = z.object({
  id: z.string(),
  /** Bytes that the server holds: where the next part starts. */
  received: z.int(),
  complete: z.boolean(),
  /** The size of a whole copy that is another account's, and that a shared note lets this one read. */
  borrowedBytes: z.int().optional(),
  /** The shared notes, of those that this account sees, whose members can read it. */
  sharedIn: z.array(z.string()).optional(),
});
export type UploadState = z.infer<typeof uploadStateSchema>;

export const uploadStatesQuerySchema = z.object({ ids: z.array(idSchema).max(LIMITS.batchItems) });
export const uploadStatesSchema = z.array(uploadStateSchema);
