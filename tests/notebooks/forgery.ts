// What a member's modified app can make with the keys that it was given.
import { epochOf, JsonCipher, openSharedNote, sealSharedNote } from '@shn/crypto';
import type { Item, Roster } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import { itemOf } from '../sharing/stand-in';
import { BEN, type Household } from '../sharing/support';
import { signedInApi } from '../support/api';
import type { Device } from '../support/device';
import { quickCrypto } from '../support/quick-crypto';

export const SECRET = 'the safe is behind the clock';

/** Every key of a space that the device has, the present one first. None if the space is plain. */
export async function keysOn({ ports }: Device, spaceId: string): Promise<string[]> {
  const [row] = await ports.database.query(
    'SELECT space_key AS key, epochs FROM rosters WHERE item_id = ?',
    [spaceId],
  );
  const { key, epochs } = row as { key: string | null; epochs: string };
  return key ? [key, ...Object.values(JSON.parse(epochs) as Record<string, string>)] : [];
}

/** The ids of the items that one of these keys opens. */
export async function openedBy(keys: string[], items: Item[]): Promise<string[]> {
  const ids = new Set<string>();
  for (const key of keys) {
    const cipher = await JsonCipher.of(quickCrypto, key);
    for (const item of items) {
      const opened = await openSharedNote(cipher, item, item.keyId ?? '', item.cipherText ?? '');
      if (opened !== 'tampered') ids.add(item.id);
    }
  }
  return [...ids].sort();
}

/** A version that builds on `item`, under `key` or with none in the clear. Null content is a tombstone. */
export async function forge(
  key: string | undefined,
  { cipherText, ...item }: Item,
  content: Record<string, unknown> | null,
): Promise<Item> {
  const header: Item = {
    ...item,
    lineage: [randomUUID(), ...item.lineage],
    generation: item.generation + 1,
    deleted: content ? undefined : true,
    epoch: key && item.spaceId ? epochOf(key) : undefined,
  };
  if (!key) return { ...header, keyId: undefined, content: content ?? undefined };
  const cipher = await JsonCipher.of(quickCrypto, key);
  return { ...header, cipherText: await sealSharedNote(cipher, header, item.keyId ?? '', content) };
}

/** Ben writes this content to the honest server, with the clear fields of `like` but for `fields`. */
export async function writeAsEditor(
  { server, ben, homeId }: Household,
  like: string,
  content: Record<string, unknown>,
  fields: Partial<Item> = {},
): Promise<number> {
  const [key] = await keysOn(ben, homeId);
  const { roster, ...item } = await forge(
    key,
    { ...(await itemOf(server, like)), ...fields },
    content,
  );
  const write = { ...item, rosterSerial: roster?.serial };
  return (await (await signedInApi(server, BEN))('PUT', `/items/${item.id}`, write)).statusCode;
}

export const unsealed = ({ seal, signature, ...roster }: Roster): Roster => roster;
