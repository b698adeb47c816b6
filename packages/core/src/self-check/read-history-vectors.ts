import { isRosterSigned, JsonCipher, labelOfVersion, openEpochs } from '@shn/crypto';
import { openRosterAsOwner, type Vault } from '@shn/crypto';
import type { Roster, VersionForm, VersionHeader } from '@shn/protocol';
import { unpackText } from '../model/past-text';
import vectors from './vectors.json' with { type: 'json' };

const { shared, history } = vectors;

export const EXPECTED_HISTORY = {
  roster: [true, shared.noteKey],
  withoutFormerKeys: [false, null],
  epochs: history.epochs,
  contents: history.versions.map(({ content }) => content),
  withAnotherAudience: history.versions.map(() => null),
  bodyOfLast: history.bodyOfLast,
};

/** The versions are a private one, a whole one under a former key, and one that is stored against that. */
export async function readHistoryVectors(vault: Vault): Promise<object> {
  const [{ primitives, master }, { id }] = [vault, shared.item];
  const { seal, signature } = history;
  const roster: Roster = { ...(shared.item.roster as Roster), seal, signature };
  const read = async (shown: Roster) => [
    isRosterSigned(primitives, id, shown),
    await openRosterAsOwner(vault, id, shown),
  ];
  const epochs = await openEpochs(primitives, id, roster, shared.noteKey);
  const open = async (version: VersionHeader & VersionForm) => {
    const key = epochs[version.epoch ?? ''];
    const cipher = key ? await JsonCipher.of(primitives, key) : new JsonCipher(primitives, master);
    return (await cipher.open(labelOfVersion(version, seal.keyId), version.data)) ?? null;
  };
  const versions = history.versions.map(({ version }) => version);
  const contents = await Promise.all(versions.map(open));
  const audience = { spaceId: id, shareIds: [] };
  return {
    roster: await read(roster),
    withoutFormerKeys: await read({ ...roster, seal: { ...seal, formerKeys: '' } }),
    epochs,
    contents,
    withAnotherAudience: await Promise.all(versions.map((it) => open({ ...it, audience }))),
    bodyOfLast: unpackText(contents[2], unpackText(contents[1]))?.body,
  };
}
