import { bytesToHex } from '@noble/hashes/utils.js';
import type { Keyring } from '@shn/protocol';
import { fromJsonBytes, openBox, sealBox, toJsonBytes, type Label } from './box';
import { createIdentity, type KeyPairHalves } from './identity';
import { wrapWithNewRecoveryKey, wrapWithPassword, type MasterKey } from './master-key';
import { KEY_BYTES, type AesKey, type Primitives } from './primitives';

const KEY_ID_BYTES = 16;

/** What a keyring holds under its master key. */
interface KeyringSecrets {
  privateKeys: KeyPairHalves;
  /** The master keys that came before, by id. Null for one that was given up by decrypting. */
  formerKeys: Record<string, string | null>;
}

type ClearFields = Omit<Keyring, 'secrets'>;

export interface NewVault {
  vault: Vault;
  masterKey: MasterKey;
  recoveryKey: string;
}

/** A keyring that has been opened, which proves that a holder of its master key wrote all of it. */
export class Vault {
  private constructor(
    readonly primitives: Primitives,
    readonly keyring: Keyring,
    readonly master: AesKey,
    private readonly secrets: KeyringSecrets,
  ) {}

  /** Makes a new master key. Given the key of the vault that it follows, it can still read that one's items. */
  static async create(
    primitives: Primitives,
    password: string,
    createdAt: string,
    former?: { vault: Vault; masterKey?: MasterKey },
  ): Promise<NewVault> {
    const keyId = bytesToHex(primitives.randomBytes(KEY_ID_BYTES));
    const masterKey = { keyId, raw: primitives.randomBytes(KEY_BYTES) };
    const { recovery, recoveryKey } = await wrapWithNewRecoveryKey(primitives, masterKey);
    const { publicKeys, privateKeys } = former
      ? { ...former.vault.keyring, ...former.vault.secrets }
      : createIdentity(primitives);
    const formerKeys = { ...former?.vault.secrets.formerKeys };
    if (former) {
      formerKeys[former.vault.keyring.keyId] = former.masterKey
        ? primitives.toBase64(former.masterKey.raw)
        : null;
    }

    const fields: ClearFields = {
      keyId,
      serial: (former?.vault.keyring.serial ?? 0) + 1,
      isOn: true,
      algorithm: 'AES-256-GCM',
      createdAt,
      password: await wrapWithPassword(primitives, masterKey, password),
      recovery,
      publicKeys,
    };
    const master = await primitives.importKey(masterKey.raw);
    const vault = await Vault.seal(primitives, fields, master, { privateKeys, formerKeys });
    return { vault, masterKey, recoveryKey };
  }

  /** Null if `master` is not its key, or any part of it has been changed. */
  static async open(
    primitives: Primitives,
    keyring: Keyring,
    master: AesKey,
  ): Promise<Vault | null> {
    const secrets = await openBox(primitives, master, labelOf(keyring), keyring.secrets);
    return (
      secrets && new Vault(primitives, keyring, master, fromJsonBytes(secrets) as KeyringSecrets)
    );
  }

  private static async seal(
    primitives: Primitives,
    fields: ClearFields,
    master: AesKey,
    secrets: KeyringSecrets,
  ) {
    const box = await sealBox(primitives, master, labelOf(fields), toJsonBytes(secrets));
    return new Vault(primitives, { ...fields, secrets: box }, master, secrets);
  }

  get privateKeys(): KeyPairHalves {
    return this.secrets.privateKeys;
  }

  /** The next keyring under the same master key. */
  amend(changes: Partial<Pick<Keyring, 'isOn' | 'password' | 'recovery'>>): Promise<Vault> {
    const fields = { ...this.keyring, ...changes, serial: this.keyring.serial + 1 };
    return Vault.seal(this.primitives, fields, this.master, this.secrets);
  }

  /** Whether this vault's master key has replaced that one. */
  follows(keyId: string): boolean {
    return this.secrets.formerKeys[keyId] !== undefined;
  }

  /** The present master key or a former one. */
  async findKey(keyId: string): Promise<AesKey | null> {
    if (keyId === this.keyring.keyId) return this.master;
    const former = this.secrets.formerKeys[keyId];
    return former ? this.primitives.importKey(this.primitives.fromBase64(former)) : null;
  }
}

function labelOf(keyring: ClearFields): Label {
  const { keyId, serial, isOn, algorithm, createdAt, password, recovery, publicKeys } = keyring;
  return [
    'keyring',
    ...[keyId, serial, isOn, algorithm, createdAt],
    ...[password.kdf, password.rounds, password.salt, password.wrappedKey, recovery.wrappedKey],
    ...[publicKeys.encryption, publicKeys.signing],
  ];
}
