import { keyringAnswerSchema, keyringResultSchema, type Keyring } from '@shn/protocol';
import { agreeingOn, type KeyState } from '../../trust';
import { advanceCursor, checkAnswerIsCurrent, readCursor } from '../state/cursor';
import type { SyncRun } from '../state/sync-run';

/** Takes in the server's keyring alone, without waiting for the items. */
export async function fetchKeyring({ store, server, account, keychain }: SyncRun): Promise<void> {
  const cursor = await store.read(readCursor);
  const { keyring } = await server.json('/keyring', keyringAnswerSchema, { query: { cursor } });
  await keychain.takeIn({ account, keyring, isFromStart: !cursor }, (tx) =>
    checkAnswerIsCurrent(tx, cursor),
  );
}

/** Stores `keyring` on the server, and then here. Fails with `keys-changed` unless just after a pull. */
export async function publishKeyring(
  { store, server, keychain }: SyncRun,
  before: KeyState,
  keyring: Keyring,
  changes: Partial<KeyState> = {},
): Promise<void> {
  const cursor = await store.read(readCursor);
  const answer = await server.json('/keyring', keyringResultSchema, {
    method: 'PUT',
    json: { cursor, keyring },
  });
  await keychain.replace(before, { ...agreeingOn(before, keyring), ...changes }, async (tx) => {
    await advanceCursor(tx, cursor, answer.cursor);
    // There may be items to convert now.
    tx.change.isLocal = true;
  });
}
