import * as z from 'zod';

const byteCount = z.coerce.number().int().min(0);

/** Without `size`, the body is the whole file. With it, the body is the part from `offset` on. */
export const uploadQuerySchema = z.object({
  offset: byteCount.default(0),
  size: byteCount.optional(),
});
export type UploadPart = z.infer<typeof uploadQuerySchema>;

export const uploadStateSchema = z.object({
  id: z.string(),
  /** Bytes that the server holds: where the next part starts. */
  received: z.int(),
  complete: z.boolean(),
});
export type UploadState = z.infer<typeof uploadStateSchema>;
