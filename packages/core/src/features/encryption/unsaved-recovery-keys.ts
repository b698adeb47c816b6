import { JsonCipher, type Vault } from '@shn/crypto';
import { DeviceValue, type Store } from '../../store';

/**
 * Recovery keys that this device has made and its user has not saved, each in a box under the master
 * key that it opens. There can be several, since a keyring that was made may never come into force.
 */
const stored = new DeviceValue<string[]>('unsaved recovery keys');

/** The label ties a box to the keyrings that its recovery key is good for. */
function boxesOf({ primitives, master, keyring }: Vault) {
  const cipher = new JsonCipher(primitives, master);
  const { wrappedKey } = keyring.recovery;
  return {
    seal: (recoveryKey: string) => cipher.seal(['recovery-key', wrappedKey], recoveryKey),
    open: (box: string) => cipher.open(['recovery-key', wrappedKey], box),
  };
}

/** Call before the keyring is stored or sent, so that no crash leaves it with a key that nobody saw. */
export async function keepUntilSaved(
  store: Store,
  vault: Vault,
  recoveryKey: string,
): Promise<void> {
  const box = await boxesOf(vault).seal(recoveryKey);
  await store.write(async (tx) => stored.set(tx, [...((await stored.get(tx)) ?? []), box]));
}

/** The recovery key that is in force, if it has yet to be saved. */
export async function findUnsaved(
  store: Store,
  vault: Vault,
): Promise<{ recoveryKey: string; box: string } | null> {
  for (const box of (await store.get(stored)) ?? []) {
    const recoveryKey = await boxesOf(vault).open(box);
    if (typeof recoveryKey === 'string') return { recoveryKey, box };
  }
  return null;
}

/** Forgets a box and those before it. A later one may belong to a change that is still unanswered. */
export function forgetUpTo(store: Store, box: string): Promise<void> {
  return store.write(async (tx) => {
    const boxes = (await stored.get(tx)) ?? [];
    await stored.set(tx, boxes.slice(boxes.indexOf(box) + 1));
    tx.announce('encryption');
  });
}
