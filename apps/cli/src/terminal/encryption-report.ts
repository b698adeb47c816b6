import type {
  Encryption,
  EncryptionMode,
  EncryptionStatus,
  IncidentKind,
  KeyChange,
} from '@shn/core';

const INCIDENTS: Record<IncidentKind, string> = {
  'rolled-back': 'The server went back to an earlier state, as after restoring a backup',
  'tampered-item': 'The server sent cipher text that had been altered',
  'plain-item': 'The server sent an item that is not encrypted',
  'forged-deletion': 'The server reported a deletion that no device of yours made; see Trash',
  'damaged-file': 'The server sent an attachment that had been altered',
  'missing-key': 'The server claimed that encryption is off',
  'forged-key': 'The server sent an altered copy of your key',
  'weak-key': 'The server sent a weakened copy of your key',
};

const LATE_CHANGES: Record<KeyChange, string> = {
  password: 'The master password was changed after all; use the new one',
  'recovery-key': 'The recovery key was replaced after all; the former one no longer works',
  're-encrypt': 'Re-encrypting went ahead after all; the former recovery key no longer works',
  decrypt: 'Encryption was turned off after all',
  keep: 'Encryption was turned on again after all',
};

/** Tells once of a change whose answer was lost, and of a recovery key until it has been printed. */
export async function reportKeyNotices(encryption: Encryption): Promise<void> {
  const { lateChange, unsavedRecoveryKey } = await encryption.notices();
  if (lateChange) console.error(`shn: ${LATE_CHANGES[lateChange]}`);
  if (unsavedRecoveryKey)
    console.error('shn: Your recovery key has not been shown; run `shn encryption recovery-key`');
  await encryption.dismissLateChange();
}

/** Why nothing is being sent, in the modes where that is so. */
export const HOLDS: Partial<Record<EncryptionMode, string>> = {
  locked: 'Encryption is locked; run `shn encryption unlock`',
  'decrypt-requested':
    'Another device turned encryption off; run `shn encryption decrypt` to agree, or `keep`',
};

export function listWarnings({ incidents, unverifiedItems }: EncryptionStatus): string[] {
  const warnings = incidents.map(
    ({ kind, lastAt, ids }) => `${INCIDENTS[kind]} (${[lastAt, ...ids].join(', ')})`,
  );
  const unverified = `Unverified items on the server: ${unverifiedItems}; see \`shn encryption --help\``;
  return unverifiedItems > 0 ? [...warnings, unverified] : warnings;
}

export function describeEncryption(status: EncryptionStatus): string {
  const { mode, key, conversion, lockedNotes } = status;
  const lines = [
    `Encryption: ${mode}`,
    HOLDS[mode],
    key && `Key: ${key.id} (${key.algorithm}, made ${key.createdAt})`,
    key && `Fingerprint: ${key.fingerprint}`,
    conversion && `Converted: ${conversion.done}/${conversion.total}; \`shn sync\` finishes it`,
    lockedNotes > 0 && `Locked notes: ${lockedNotes}`,
    ...listWarnings(status).map((warning) => `Warning: ${warning}`),
  ];
  return lines.filter(Boolean).join('\n');
}
