import { fingerprintOf } from '@shn/crypto';
import type { EncryptionMode, ReadProblem } from '../../model';
import type { Queries } from '../../store';
import type { Progress } from '../../sync/state/sync-run';
import { measureConversion } from '../../sync/upkeep/conversion';
import { connection, listIncidents, LOCKED_NOTES, quarantinedFor } from '../../trust';
import type { Incident, Keys } from '../../trust';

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

export async function describeEncryption(
  db: Queries,
  { mode, state, vault, outgoing }: Keys,
): Promise<EncryptionStatus> {
  const sending = state.isConverting && (await connection.get(db)) && outgoing;
  // Whoever turned encryption off holds the key, so items in the clear are then to be expected.
  const suspect: ReadProblem[] =
    mode === 'decrypt-requested' ? ['tampered'] : ['unverified', 'tampered'];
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
    lockedNotes: await db.size(LOCKED_NOTES),
    unverifiedItems: await db.size(quarantinedFor(...suspect)),
    incidents: await listIncidents(db),
  };
}
