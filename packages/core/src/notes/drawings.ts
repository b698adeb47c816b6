import sql from 'sql-template-tag';
import { DeviceValue } from '../store/device-value';
import { setOf, type Queries } from '../store/sql';

/** A drawing that has been neither saved into its note nor discarded. */
export interface UnfinishedDrawing {
  svg: string;
  /** The attachment that it is a change to. */
  replaces?: string;
}

const PREFIX = 'unfinished drawing ';

export const drawingIn = (noteId: string): DeviceValue<UnfinishedDrawing> =>
  new DeviceValue(PREFIX + noteId);

export async function forgetDrawings(db: Queries, noteIds: string[]): Promise<void> {
  if (noteIds.length === 0) return;
  await db.run(sql`DELETE FROM device WHERE key IN ${setOf(noteIds.map((id) => PREFIX + id))}`);
}
