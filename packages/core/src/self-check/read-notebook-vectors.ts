import { isRosterSigned, JsonCipher, openEpochs, openRosterAsMember } from '@shn/crypto';
import { openRosterAsOwner, openSharedNote, type Header, type Vault } from '@shn/crypto';
import type { Member, Roster } from '@shn/protocol';
import vectors from './vectors.json' with { type: 'json' };

const { spaceKey, root, contents, ...notebook } = vectors.notebook;
const ALL_TAMPERED = contents.map(() => 'tampered');

export const EXPECTED_NOTEBOOK = {
  roster: [true, spaceKey, spaceKey],
  withAnotherEpoch: [false, null, spaceKey],
  epochs: notebook.epochs,
  root: root.content,
  contents: contents.map(({ content }) => content),
  inAnotherSpace: ALL_TAMPERED,
  inNoSpace: ALL_TAMPERED,
  namingAnotherEpoch: ALL_TAMPERED,
};

/** The notebook has had three keys, and holds an item under each. */
export async function readNotebookVectors(vault: Vault): Promise<object> {
  const [{ primitives }, { id }] = [vault, root.item];
  const roster = notebook.roster as Roster;
  const read = async (shown: Roster) => [
    isRosterSigned(primitives, id, shown),
    await openRosterAsOwner(vault, id, shown),
    await openRosterAsMember(vault, id, shown, shown.members[0] as Member),
  ];
  const epochs = await openEpochs(primitives, id, roster, spaceKey);
  const open = async (
    item: typeof root.item & { epoch?: string },
    change: Partial<Header> = {},
  ) => {
    const cipher = await JsonCipher.of(primitives, epochs[item.epoch ?? ''] ?? spaceKey);
    const header = { ...(item as typeof item & Header), ...change };
    const opened = await openSharedNote(cipher, header, item.keyId, item.cipherText);
    return typeof opened === 'string' ? opened : opened.content;
  };
  const openAll = (change?: Partial<Header>) =>
    Promise.all(contents.map(({ item }) => open(item, change)));
  const epoch = '0'.repeat(16);
  return {
    roster: await read(roster),
    withAnotherEpoch: await read({ ...roster, seal: { ...notebook.roster.seal, epoch } }),
    epochs,
    root: await open(root.item),
    contents: await openAll(),
    inAnotherSpace: await openAll({ spaceId: 'club' }),
    inNoSpace: await openAll({ spaceId: null }),
    namingAnotherEpoch: await openAll({ epoch }),
  };
}
