import { fingerprintOf } from '@shn/crypto';
import sql from 'sql-template-tag';
import { connection } from '../account/connection';
import { setOf, type Queries } from '../store/sql';
import type { Progress } from '../sync/run';
import { measureConversion } from './conversion';
import { listIncidents, type Incident } from './incidents';
import type { EncryptionMode, Keys } from './keychain';

export interface EncryptionStatus {
  mode: EncryptionMode;
  /** The device is locked because the server has another key than the one that it had. */
  isKeyReplaced: boolean;
  /** Null unless the key is on this device. */
  key: { id: string; algorithm: string; createdAt: string; fingerprint: string } | null;
  /** Items and files, while the server holds some in an earlier form. Syncing finishes the work. */
  conversion: Progress | null;
  /** Notes that wait for the master password. */
  lockedNotes: number;
  /** Items from the server that are kept out of the notes, since nothing vouches for them. */
  unverifiedItems: number;
  incidents: Incident[];
}

export interface LockedNote {
  id: string;
  updatedAt: string;
  /** An earlier version is in the lists, and can be read. */
  hasLocalCopy: boolean;
}

const LOCKED_NOTES = sql`FROM set_aside WHERE problem = 'locked' AND note_updated_at IS NOT NULL`;

export async function describeEncryption(
  db: Queries,
  { mode, state, vault, outgoing }: Keys,
): Promise<EncryptionStatus> {
  const sending = state.isConverting && (await connection.get(db)) && outgoing;
  // Whoever turned encryption off holds the key, so items in the clear are then to be expected.
  const suspect = mode === 'decrypt-requested' ? ['tampered'] : ['unverified', 'tampered'];
  return {
    mode,
    isKeyReplaced: mode === 'locked' && state.publishedSerial !== null && !!state.offered,
    key:
      vault && mode !== 'off'
        ? {
            id: vault.keyring.keyId,
            algorithm: vault.keyring.algorithm,
            createdAt: vault.keyring.createdAt,
            fingerprint: fingerprintOf(vault.primitives, vault.keyring.publicKeys),
          }
        : null,
    conversion: sending ? await measureConversion(db, sending) : null,
    lockedNotes: await db.count(sql`SELECT count(*) ${LOCKED_NOTES}`),
    unverifiedItems: await db.count(
      sql`SELECT count(*) FROM set_aside WHERE problem IN ${setOf(suspect)}`,
    ),
    incidents: await listIncidents(db),
  };
}

export async function listLockedNotes(
  db: Queries,
  offset: number,
  limit: number,
): Promise<LockedNote[]> {
  const rows = await db.all<{ id: string; updatedAt: string; hasLocalCopy: number }>(sql`
    SELECT item_id AS id, note_updated_at AS updatedAt,
      EXISTS (SELECT 1 FROM notes WHERE id = item_id AND state != 'absent') AS hasLocalCopy
    ${LOCKED_NOTES} ORDER BY note_updated_at DESC LIMIT ${limit} OFFSET ${offset}`);
  return rows.map((row) => ({ ...row, hasLocalCopy: !!row.hasLocalCopy }));
}
