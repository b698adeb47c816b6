import type { Vault } from '@shn/crypto';
import type { Keyring } from '@shn/protocol';
import { CoreError, hasCode } from '../../model';
import { pull } from '../../sync/pull/pull';
import { inRounds } from '../../sync/run';
import { CursorMoved } from '../../sync/state/cursor';
import type { SyncRun } from '../../sync/state/sync-run';
import type { Sync } from '../../sync/sync';
import { fetchKeyring, publishKeyring } from '../../sync/upkeep/server-keyring';
import { trusting, type Keychain, type KeyChange, type KeyState } from '../../trust';

type Change<Result> = (current: Vault) => Promise<{ vault: Vault; result: Result }>;

/** Carries the user's changes of key to the server, between runs of sync. */
export class KeyChanges {
  constructor(
    private readonly keychain: Keychain,
    private readonly sync: Sync,
  ) {}

  /** Stores a state that the user chose, and has the next sync come soon. */
  save(before: KeyState, after: KeyState): Promise<void> {
    return this.keychain.replace(before, after, (tx) => {
      tx.change.isLocal = true;
      return Promise.resolve();
    });
  }

  /** Learns the server's keyring, if the server can be reached. */
  async fetchKeyring(): Promise<void> {
    // A sync that is under way learns it with each page, and its end may be minutes away.
    if (!this.sync.getActivity().isRunning) await this.ifReachable(fetchKeyring);
  }

  /** Learns the server's keyring, or gives it this device's, if the server can be reached. */
  compareWithServer(): Promise<void> {
    return this.ifReachable(async (run) => {
      await pull(run);
      const { state } = await this.keychain.current();
      if (state.needsPublishing && state.trusted) await publishKeyring(run, state, state.trusted);
    });
  }

  /**
   * Replaces the keyring. With a server, the change counts only once that has accepted it: two
   * devices could otherwise each believe in a password of their own. Throws `key-change-unanswered`
   * if the device cannot find out; a later sync does, and sets `lateChange` if it was made.
   */
  make<Result>(kind: KeyChange, change: Change<Result>): Promise<Result> {
    return this.sync.between(async (run) => {
      if (run) await inRounds(run, () => pull(run));
      const { mode, state: known, vault: current } = await this.keychain.current();
      if (mode === 'off') throw new CoreError('not-encrypted');
      // Signed out, the device cannot see what the account has come to hold under these keys.
      if (!run && known.publishedSerial !== null) throw new CoreError('not-connected');
      if (!current) throw new CoreError('locked');
      const { vault, result } = await change(current);
      const { keyring } = vault;

      const commit = async () => {
        if (run) await pull(run);
        const { state, vault: latest } = await this.keychain.current();
        if (latest?.keyring.secrets === keyring.secrets) return 'done';
        if (latest?.keyring.secrets !== current.keyring.secrets) return 'overtaken';
        if (run) await this.send(run, state, kind, keyring);
        else {
          const choice = { isRequired: keyring.isOn, needsPublishing: true };
          await this.save(state, { ...trusting(state, keyring), ...choice });
        }
        return 'done';
      };
      if ((await (run ? inRounds(run, commit) : commit())) !== 'done')
        throw new CoreError('keys-changed');
      await this.dismissLateChange();
      return result;
    });
  }

  async dismissLateChange(): Promise<void> {
    const { state } = await this.keychain.current();
    const { lateChange, ...told } = state;
    if (lateChange) await this.save(state, told);
  }

  private async send(run: SyncRun, before: KeyState, change: KeyChange, keyring: Keyring) {
    const state = { ...before, unanswered: { change, secrets: keyring.secrets } };
    await this.keychain.replace(before, state);
    try {
      await publishKeyring(run, state, keyring, { lateChange: undefined });
    } catch (error) {
      if (error instanceof CursorMoved || hasCode(error, 'keys-changed', 'cursor-unknown'))
        throw error;
      // The server may have stored it all the same.
      await fetchKeyring(run).catch((cause: unknown) => {
        throw new CoreError('key-change-unanswered', { cause });
      });
      if ((await this.keychain.current()).state.trusted?.secrets !== keyring.secrets) throw error;
    }
  }

  private async ifReachable(work: (run: SyncRun) => Promise<unknown>): Promise<void> {
    try {
      await this.sync.between(async (run) => run && inRounds(run, () => work(run)));
    } catch (error) {
      // The next sync does the same, and shows its failure.
      if (!(error instanceof CoreError) || hasCode(error, 'storage-full')) throw error;
    }
  }
}
