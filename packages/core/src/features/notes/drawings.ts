import { idsOf, ofType, type Content } from '../../model';
import { DeviceValue, type Before, type Queries } from '../../store';

/** A drawing that has been neither saved into its note nor discarded. */
export interface UnfinishedDrawing {
  svg: string;
  /** The attachment that it is a change to. */
  replaces?: string;
}

export const drawingIn = (noteId: string): DeviceValue<UnfinishedDrawing> =>
  new DeviceValue(`unfinished drawing ${noteId}`);

/** A note that is deleted for good takes its drawing along. */
export function dropDrawingsOfDeleted(
  db: Queries,
  items: Content[],
  before: Before,
): Promise<void> {
  const deleted = ofType(items, 'note').filter(
    ({ id, payload }) => !payload && before.get(id)?.payload,
  );
  return DeviceValue.clear(db, idsOf(deleted).map(drawingIn));
}
