import * as z from 'zod';
import { LIMITS } from './limits';

/**
 * Names one write. It has the shape of a UUID: a random prefix that stands for one run of one app
 * (the writer), then that writer's counter in the last twelve digits.
 */
export type WriteId = string;

/**
 * The write that made a version, then the latest write that it builds on by each other writer,
 * most recent first: a version vector. Old writers fall off the end, so a lineage can fail to
 * name an ancestor but never names a stranger.
 */
export type Lineage = [WriteId, ...WriteId[]];

const WRITER_LENGTH = 24;
const COUNTER_LENGTH = 12;

const writeIdSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const lineageSchema = z
  .tuple([writeIdSchema], writeIdSchema)
  .refine((lineage) => lineage.length <= LIMITS.lineageLength, 'Lineage is too long');

const writerOf = (id: WriteId): string => id.slice(0, WRITER_LENGTH);

/** A source of write ids. `randomUuid` must be fresh, so that no two writers share a prefix. */
export function createWriter(randomUuid: string): () => WriteId {
  let counter = 0;
  return () => writerOf(randomUuid) + (++counter).toString(16).padStart(COUNTER_LENGTH, '0');
}

/** Whether the version with this lineage is `write` itself or was made with knowledge of it. */
export function buildsOn(lineage: Lineage, write: WriteId): boolean {
  const writer = writerOf(write);
  return lineage.some((id) => id.startsWith(writer) && id >= write);
}

/** The lineage of a new version that `write` makes from `parents`. */
export function extendLineage(write: WriteId, ...parents: readonly WriteId[][]): Lineage {
  const latestByWriter = new Map<string, WriteId>();
  for (const id of parents.flat()) {
    const writer = writerOf(id);
    if (id > (latestByWriter.get(writer) ?? '')) latestByWriter.set(writer, id);
  }
  latestByWriter.delete(writerOf(write));
  return [write, ...[...latestByWriter.values()].slice(0, LIMITS.lineageLength - 1)];
}
