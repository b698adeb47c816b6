import { Vault, type Primitives } from '@shn/crypto';
import type { FileForm, Keyring } from '@shn/protocol';
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import { CoreError, type EncryptionMode, type Ports } from '../model';
import type { Store, Transaction } from '../store';
import { reportIncident } from './incidents';
import { forAccount, judgeKeyring } from './judge-keyring';
import { readKeyState, writeKeyState, type KeyState } from './key-state';
import { judgeAgain } from './quarantine';

/** The device's keys at one moment. */
export interface Keys {
  mode: EncryptionMode;
  state: KeyState;
  primitives: Primitives;
  /** The trusted keyring, if its master key is on this device. */
  vault: Vault | null;
  /** How things leave the device now. Null while nothing may. */
  outgoing: { keyId: string | null; fileForm: FileForm } | null;
}

interface ServerKeyring {
  /** The server and email address, as the user gave them. */
  account: string;
  keyring: Keyring | undefined;
  /** It came with an answer to an empty cursor. */
  isFromStart: boolean;
}

/** Until the server has accepted the keyring, other devices may rightly write in the clear. */
export function expectsPlain({ mode, state }: Keys): boolean {
  return mode === 'off' || (mode === 'on' && state.publishedSerial === null);
}

/** Holds the device's keys, and is the only writer of what it knows about them. */
export class Keychain {
  private lastOpened: Vault | null = null;
  private readonly unlocking = new Mutex();

  constructor(
    private readonly store: Store,
    private readonly ports: Pick<Ports, 'crypto' | 'keyStore'>,
  ) {
    // Removing an account's notes destroys its key, which must not live on in memory.
    store.onChange(({ topics }) => {
      if (topics.has('account')) this.lastOpened = null;
    });
  }

  async current(): Promise<Keys> {
    const state = await this.store.read(readKeyState);
    const vault = await this.open(state.trusted);
    const known = { state, primitives: this.ports.crypto };
    if (!state.isRequired) {
      return { mode: 'off', ...known, vault, outgoing: { keyId: null, fileForm: 'plain' } };
    }
    if (state.offered || !vault) return { mode: 'locked', ...known, vault: null, outgoing: null };
    const { isOn, keyId } = vault.keyring;
    return isOn
      ? { mode: 'on', ...known, vault, outgoing: { keyId, fileForm: 'sealed' } }
      : { mode: 'decrypt-requested', ...known, vault, outgoing: null };
  }

  /** Takes in the keyring that the server shows. `confirm` runs in the transaction, if there is one. */
  async takeIn(
    { account, keyring, isFromStart }: ServerKeyring,
    confirm: (tx: Transaction) => Promise<void>,
  ): Promise<Keys> {
    await this.unlocking.waitForUnlock();
    const before = await this.store.read(readKeyState);
    const vault = await this.open(before.trusted);
    const shown = { keyring, isAuthentic: (await this.open(keyring)) !== null };
    const { state, incident } = judgeKeyring(forAccount(before, account), vault, shown);
    if (incident || !dequal(state, before)) {
      await this.replace(before, state, async (tx) => {
        await confirm(tx);
        // The device reads from the start after a restore, which explains a missing keyring too.
        const isRestore = incident === 'missing-key' && !!before.trusted && isFromStart;
        if (incident) await reportIncident(tx, isRestore ? 'rolled-back' : incident);
      });
    }
    return this.current();
  }

  /**
   * Holds a pull at its next page until `unlock` is over. It would otherwise take every other turn
   * at the store, to quarantine what it is about to be able to read. `unlock` must not call `takeIn`.
   */
  whileUnlocking(unlock: () => Promise<void>): Promise<void> {
    return this.unlocking.runExclusive(unlock);
  }

  /** Refuses if the state is no longer `before`, since `after` was worked out from it. */
  async replace(
    before: KeyState,
    after: KeyState,
    along?: (tx: Transaction) => Promise<void>,
  ): Promise<void> {
    await this.store.write(async (tx) => {
      await along?.(tx);
      if (!dequal(await readKeyState(tx), before)) throw new CoreError('keys-changed');
      await writeKeyState(tx, after);
      const hasNewKeys = !dequal(after.trusted?.publicKeys, before.trusted?.publicKeys);
      if (hasNewKeys || (after.trusted?.isOn && !before.trusted?.isOn)) await judgeAgain(tx);
      tx.announce('encryption');
    });
    const former = before.trusted?.keyId;
    if (former && former !== after.trusted?.keyId) await this.ports.keyStore.forget(former);
  }

  private async open(keyring: Keyring | null | undefined): Promise<Vault | null> {
    if (!keyring) return null;
    if (dequal(keyring, this.lastOpened?.keyring)) return this.lastOpened;
    const master = await this.ports.keyStore.load(keyring.keyId);
    const vault = master && (await Vault.open(this.ports.crypto, keyring, master));
    this.lastOpened = vault ?? this.lastOpened;
    return vault;
  }
}
