import { labelOfVersion, openContent, openItem } from '@shn/crypto';
import type { Header, Opening, Vault } from '@shn/crypto';
import vectors from './vectors.json' with { type: 'json' };

const { item, content, whole, chunked, outline, version, versionContent } = vectors.packed;

export const EXPECTED_PACKED = {
  whole: content,
  chunked: content,
  outline: content,
  outlineAlone: 'tampered',
  withoutLastChunk: 'tampered',
  version: versionContent,
};

/** One note as a single box, in chunks and as an outline; and a version of it. */
export async function readPackedVectors(vault: Vault): Promise<object> {
  const open = async (cipherText: string, opening?: Opening) => {
    const opened = await openItem(
      vault,
      item as typeof item & Header,
      item.keyId,
      cipherText,
      opening,
    );
    return typeof opened === 'string' ? opened : opened.content;
  };
  const master = { primitives: vault.primitives, key: vault.master };
  return {
    whole: await open(whole),
    chunked: await open(chunked),
    outline: await open(outline, { source: { held: content, fetch: () => Promise.resolve([]) } }),
    outlineAlone: await open(outline),
    withoutLastChunk: await open(chunked.slice(0, chunked.lastIndexOf('.'))),
    version: await openContent(master, labelOfVersion(version, version.keyId), version.data),
  };
}
