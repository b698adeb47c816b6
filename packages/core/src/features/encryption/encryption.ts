import {
  hasSoundRounds,
  unwrapWithPassword,
  unwrapWithRecoveryKey,
  Vault,
  wrapWithNewRecoveryKey,
  wrapWithPassword,
  type MasterKey,
} from '@shn/crypto';
import type { Keyring } from '@shn/protocol';
import { CoreError, hasCode, idsOf, isItemType, type Ports } from '../../model';
import { loadVersions, setOf, type Store } from '../../store';
import { overwrite } from '../../sync/pull/apply';
import { retryLocked, retryQuarantined } from '../../sync/pull/retry';
import { isSignInPassword } from '../../sync/server/token';
import type { Sync } from '../../sync/sync';
import {
  agreeingOn,
  BORROWED_ITEMS,
  clearIncidents,
  connection,
  dropQuarantined,
  loadQuarantined,
  trusting,
  type Keychain,
  type KeyChange,
} from '../../trust';
import { isSomeoneElses } from '../../trust/admit';
import { KeyChanges } from './key-changes';
import { describeEncryption, type EncryptionStatus } from './status';
import { findUnsaved, forgetUpTo, keepUntilSaved } from './unsaved-recovery-keys';

/** What the user has yet to be told of their own changes of key. It outlasts a restart. */
export interface KeyNotices {
  /** The recovery key that is in force, until `confirmRecoveryKeySaved`. */
  unsavedRecoveryKey: string | null;
  /** A change whose answer was lost, and which was made after all. Until `dismissLateChange`. */
  lateChange: KeyChange | null;
}

/**
 * End-to-end encryption, as its user sees it. Each call settles the keys and returns; sync then
 * converts what the server holds. Wherever a `secret` is asked for, the recovery key does as well
 * as the password. The status changes with the topics `encryption`, `sync` and `files`.
 */
export class Encryption {
  private readonly changes: KeyChanges;

  constructor(
    private readonly store: Store,
    private readonly keychain: Keychain,
    sync: Sync,
    private readonly ports: Ports,
  ) {
    this.changes = new KeyChanges(keychain, sync);
  }

  async status(): Promise<EncryptionStatus> {
    const keys = await this.keychain.current();
    return this.store.read((db) => describeEncryption(db, keys));
  }

  async notices(): Promise<KeyNotices> {
    const { mode, state, vault } = await this.keychain.current();
    const unsaved = vault && mode !== 'off' ? await findUnsaved(this.store, vault) : null;
    return {
      unsavedRecoveryKey: unsaved?.recoveryKey ?? null,
      lateChange: state.lateChange ?? null,
    };
  }

  /** The device forgets `recoveryKey`, and can never show it again. */
  async confirmRecoveryKeySaved(recoveryKey: string): Promise<void> {
    const { vault } = await this.keychain.current();
    const unsaved = vault && (await findUnsaved(this.store, vault));
    if (unsaved?.recoveryKey === recoveryKey) await forgetUpTo(this.store, unsaved.box);
  }

  dismissLateChange(): Promise<void> {
    return this.changes.dismissLateChange();
  }

  /** Returns the recovery key. Works offline, and with no server. */
  async enable(password: string): Promise<string> {
    await this.checkPassword(password);
    await this.changes.compareWithServer();
    await this.recoverKeyPairs(password);
    const { mode, state, vault: former } = await this.keychain.current();
    if (mode !== 'off') throw new CoreError('already-encrypted');
    // A new keyring would take the place of the only one that opens them.
    if ((await this.status()).lockedNotes > 0) throw new CoreError('locked');

    const { vault, recoveryKey } = await this.createVault(
      password,
      former ? { vault: former } : undefined,
    );
    const enabled = {
      ...trusting(state, vault.keyring),
      publishedSerial: null,
      needsPublishing: true,
    };
    await this.changes.save(state, enabled);
    await this.changes.compareWithServer();
    if ((await this.keychain.current()).mode !== 'on') throw new CoreError('already-encrypted');
    return recoveryKey;
  }

  /**
   * Keeps the key on this device, and resolves once the locked notes that it holds are open.
   * `onAccepted` runs before that, as they start to appear.
   */
  async unlock(secret: string, onAccepted?: () => void): Promise<void> {
    // The password may have been changed since the last sync.
    await this.changes.fetchKeyring();
    await this.keychain.whileUnlocking(async () => {
      await this.acceptSecret(secret);
      onAccepted?.();
      await retryLocked(this.store, await this.keychain.current());
    });
  }

  /** Wraps the same key anew, so other devices stay unlocked and the recovery key stays good. */
  changePassword(secret: string, newPassword: string): Promise<void> {
    return this.changes.make('password', async (vault) => {
      await this.checkPassword(newPassword);
      const masterKey = await this.unwrap(vault.keyring, secret);
      const password = await wrapWithPassword(this.ports.crypto, masterKey, newPassword);
      return { vault: await vault.amend({ password }), result: undefined };
    });
  }

  /** Returns a new recovery key, in place of the last. */
  replaceRecoveryKey(secret: string): Promise<string> {
    return this.changes.make('recovery-key', async (vault) => {
      const masterKey = await this.unwrap(vault.keyring, secret);
      const { recovery, recoveryKey } = await wrapWithNewRecoveryKey(this.ports.crypto, masterKey);
      const amended = await vault.amend({ recovery });
      await keepUntilSaved(this.store, amended, recoveryKey);
      return { vault: amended, result: recoveryKey };
    });
  }

  /** Moves everything to a new master key, and returns its recovery key. Other devices lock. */
  reencrypt(password: string, newPassword: string = password): Promise<string> {
    return this.changes.make('re-encrypt', async (former) => {
      if (newPassword !== password) await this.checkPassword(newPassword);
      const masterKey = await unwrapWithPassword(this.ports.crypto, former.keyring, password);
      if (!masterKey) throw new CoreError('wrong-master-password');
      const { vault, recoveryKey } = await this.createVault(newPassword, {
        vault: former,
        masterKey,
      });
      return { vault, result: recoveryKey };
    });
  }

  /** Turns encryption off. Every other device asks its user before it sends anything in the clear. */
  decrypt(secret: string): Promise<void> {
    return this.changes.make('decrypt', async (vault) => {
      await this.unwrap(vault.keyring, secret);
      return { vault: await vault.amend({ isOn: false }), result: undefined };
    });
  }

  /** Answers yes to `decrypt-requested`. */
  async confirmDecrypt(): Promise<void> {
    const { mode, state } = await this.keychain.current();
    if (mode === 'locked') throw new CoreError('locked');
    if (mode !== 'decrypt-requested') return;
    await this.changes.save(state, { ...state, isRequired: false, isConverting: true });
    await retryLocked(this.store, await this.keychain.current());
  }

  /** Answers no to `decrypt-requested`, which turns encryption on again for every device. */
  keepEncrypted(): Promise<void> {
    return this.changes.make('keep', async (vault) => ({
      vault: await vault.amend({ isOn: true }),
      result: undefined,
    }));
  }

  /** The user vouches for the items that came in the clear: they join the notes, and are sealed. */
  async acceptUnverified(): Promise<void> {
    await retryQuarantined(this.store, await this.requireOn(), ['unverified'], {
      trustsPlain: true,
    });
  }

  /** Replaces the unverified items on the server with this device's versions, or deletes them. */
  async discardUnverified(): Promise<void> {
    await this.requireOn();
    await this.store.write(async (tx) => {
      const items = await loadQuarantined(tx, ['unverified', 'tampered']);
      const local = await loadVersions(tx, idsOf(items));
      const [userId, borrowed] = [(await connection.get(tx))?.userId, await tx.ids(BORROWED_ITEMS)];
      const targets = items.flatMap((item) => {
        const { id, type } = item;
        const content = local.get(id) ?? (isItemType(type) && { id, type, payload: null });
        const isOwn = !isSomeoneElses(item, userId) && !borrowed.includes(id);
        return isOwn && content ? { item, content } : [];
      });
      await overwrite(tx, targets);
      await dropQuarantined(tx, setOf(idsOf(items)));
    });
  }

  dismissIncidents(): Promise<void> {
    return this.store.write(clearIncidents);
  }

  /**
   * An account that was decrypted still has the key pairs that other people have pinned. A device
   * that never had them gets them if `password` was the account's then, and otherwise makes new ones.
   */
  private async recoverKeyPairs(password: string): Promise<void> {
    const { mode, state } = await this.keychain.current();
    if (mode !== 'off' || !state.offered) return;
    try {
      await this.acceptSecret(password);
    } catch (error) {
      if (hasCode(error, 'wrong-master-password', 'weak-key', 'forged-key')) return;
      throw error;
    }
    await retryLocked(this.store, await this.keychain.current());
  }

  private async acceptSecret(secret: string): Promise<void> {
    const { state } = await this.keychain.current();
    const keyring = state.offered ?? state.trusted;
    if (!keyring) throw new CoreError('not-encrypted');
    const { keyId, raw } = await this.unwrap(keyring, secret);
    const { crypto, keyStore } = this.ports;
    if (!(await Vault.open(crypto, keyring, await crypto.importKey(raw))))
      throw new CoreError('forged-key');

    await keyStore.keep(keyId, raw);
    await this.changes.save(state, state.offered ? agreeingOn(state, keyring) : state);
  }

  private async requireOn() {
    const keys = await this.keychain.current();
    if (keys.mode !== 'on')
      throw new CoreError(keys.mode === 'locked' ? 'locked' : 'not-encrypted');
    return keys;
  }

  /** The key is kept before any keyring names it, so that no crash leaves one without the other. */
  private async createVault(password: string, former?: { vault: Vault; masterKey?: MasterKey }) {
    const { crypto, clock, keyStore } = this.ports;
    const created = await Vault.create(crypto, password, clock.now().toISOString(), former);
    await keyStore.keep(created.masterKey.keyId, created.masterKey.raw);
    await keepUntilSaved(this.store, created.vault, created.recoveryKey);
    return created;
  }

  private async checkPassword(password: string): Promise<void> {
    if (!password) throw new CoreError('empty-password');
    const account = await this.store.get(connection);
    if (await isSignInPassword(this.ports, account, password)) throw new CoreError('same-password');
  }

  private async unwrap(keyring: Keyring, secret: string): Promise<MasterKey> {
    if (!hasSoundRounds(keyring)) throw new CoreError('weak-key');
    const masterKey =
      (await unwrapWithRecoveryKey(this.ports.crypto, keyring, secret)) ??
      (await unwrapWithPassword(this.ports.crypto, keyring, secret));
    if (!masterKey) throw new CoreError('wrong-master-password');
    return masterKey;
  }
}
