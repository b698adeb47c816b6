// Members take no lower serial than they have seen from an owner's address. So a note's serials go on
// from where they were, even when its owner's account is made again and its members are forgotten.
import sql from 'sql-template-tag';
import { DeviceValue } from '../store/device-value';
import type { Queries } from '../store/sql';
import type { Standing } from './standing';

const KEY = 'formerSerials';
/** By note id, the serial of the last roster that it had in a former account. */
const stored = new DeviceValue<Record<string, number>>(KEY);

/** Ids of the notes whose roster was made by a device that did not know how far the serials had got. */
export const BELOW_FORMER_SERIAL = sql`(
  SELECT note_id FROM device, json_each(device.value) AS former JOIN rosters ON note_id = former.key
  WHERE device.key = ${KEY} AND roster ->> 'serial' < former.value)`;

export async function readFormerSerial(db: Queries, noteId: string): Promise<number> {
  return (await stored.get(db))?.[noteId] ?? 0;
}

export async function keepSerials(db: Queries, standings: Map<string, Standing>): Promise<void> {
  const serials = (await stored.get(db)) ?? {};
  for (const [id, { roster }] of standings)
    serials[id] = Math.max(serials[id] ?? 0, roster?.serial ?? 0);
  await stored.set(db, serials);
}
