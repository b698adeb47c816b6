import {
  isRosterSigned,
  JsonCipher,
  openLinkKey,
  openRosterAsMember,
  openRosterAsOwner,
  openSharedNote,
  openSnapshot,
  signRoster,
  type Header,
  type Vault,
} from '@shn/crypto';
import type { Link, Member, Roster } from '@shn/protocol';
import { EXPECTED_NOTEBOOK, readNotebookVectors } from './read-notebook-vectors';
import vectors from './vectors.json' with { type: 'json' };

const { shared, link } = vectors;

export const EXPECTED_SHARING = {
  roster: [true, shared.noteKey, shared.noteKey],
  withAnotherSerial: [false, null, null],
  onAnotherNote: [false, null, null],
  signature: shared.item.roster.signature,
  note: { content: shared.content, noteKey: null },
  liveEdit: shared.liveEdit.message,
  editAsPresence: null,
  linkKey: link.key,
  keyOfProlongedLink: null,
  snapshot: link.content,
  notebook: EXPECTED_NOTEBOOK,
};

/** The roster's owner and its member both have the key pairs of this vault. */
export async function readSharingVectors(vault: Vault): Promise<object> {
  const { primitives } = vault;
  const { id, keyId, cipherText } = shared.item;
  const roster = shared.item.roster as Roster;
  const read = async (noteId: string, shown: Roster) => [
    isRosterSigned(primitives, noteId, shown),
    await openRosterAsOwner(vault, noteId, shown),
    await openRosterAsMember(vault, noteId, shown, shown.members[0] as Member),
  ];
  const cipher = await JsonCipher.of(primitives, shared.noteKey);
  const openFrame = (kind: string) => cipher.open(['live', id, kind], shared.liveEdit.frame);
  const terms = link as typeof link & Link;
  return {
    roster: await read(id, roster),
    withAnotherSerial: await read(id, { ...roster, serial: roster.serial + 1 }),
    onAnotherNote: await read('other', roster),
    signature: signRoster(vault, id, roster).signature,
    note: await openSharedNote(
      cipher,
      shared.item as typeof shared.item & Header,
      keyId,
      cipherText,
    ),
    liveEdit: await openFrame('e'),
    editAsPresence: (await openFrame('p')) ?? null,
    linkKey: await openLinkKey(vault, terms),
    keyOfProlongedLink: await openLinkKey(vault, { ...terms, expiresAt: undefined }),
    snapshot: await openSnapshot(primitives, link.key, link.snapshot),
    notebook: await readNotebookVectors(vault),
  };
}
