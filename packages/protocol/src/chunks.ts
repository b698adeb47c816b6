import * as z from 'zod';
import { LIMITS } from './limits';

// A large item's cipher text is a head, and then each chunk as a dot, its name and its box.
// In an outline, some chunks are only named: the other side has them, or can ask for them.

export const CHUNK_NAME_LENGTH = 12;

export interface Chunk {
  name: string;
  /** Empty if it is only named. */
  box: string;
}

export interface ChunkedText {
  head: string;
  chunks: Chunk[];
}

/** Null if there are more chunks than any item has. */
export function splitChunks(cipherText: string): ChunkedText | null {
  const [head = '', ...rest] = cipherText.split('.', LIMITS.chunksPerItem + 2);
  if (rest.length > LIMITS.chunksPerItem) return null;
  const chunks = rest.map((text) => ({
    name: text.slice(0, CHUNK_NAME_LENGTH),
    box: text.slice(CHUNK_NAME_LENGTH),
  }));
  return { head, chunks };
}

export function joinChunks({ head, chunks }: ChunkedText): string {
  return [head, ...chunks.map(({ name, box }) => name + box)].join('.');
}

export function isOutline(cipherText = ''): boolean {
  return !!splitChunks(cipherText)?.chunks.some(({ box }) => !box);
}

export const chunkRequestSchema = z.object({
  names: z.array(z.string().length(CHUNK_NAME_LENGTH)).max(LIMITS.chunksPerItem),
});

/** Those that the item has now. */
export const chunkAnswerSchema = z.object({
  chunks: z.array(z.object({ name: z.string(), box: z.string() })),
});
export type ChunkAnswer = z.infer<typeof chunkAnswerSchema>;
