// Seals the content of items and of versions in History. docs/security.md has the format.
import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { joinChunks, LIMITS, splitChunks, type Chunk } from '@shn/protocol';
import { openBox, sealBox, toJsonBytes, type Label } from './box';
import { Chunker } from './chunker';
import { joinContent, splitContent } from './content-parts';
import { pack, unpack, type GiveWay } from './packing';
import { sha256Of, type AesKey, type Bytes, type Primitives } from './primitives';

/** The first byte in a box. JSON, which is all that 1.4.0 put in one, starts with none of these. */
const KIND = { whole: 1, head: 2, chunk: 3 };
const DIGEST_BYTES = 32;
/** Below this, an item costs little more whole than its changed chunks would. */
export const LEAST_TO_CHUNK = 16_384;
/** As much as fitted in an item before anything was compressed. */
const MOST_BYTES = (LIMITS.cipherTextBytes * 3) / 4;

export interface ContentKey {
  primitives: Primitives;
  key: AesKey;
}

export interface Sealing {
  /** The item's. Without it nothing is cut into chunks. */
  id?: string;
  /** Content that the server has under this key. Chunks of it are only named. */
  base?: unknown;
  giveWay?: GiveWay;
}

export interface Opening {
  id?: string;
  /** Where to find chunks that are only named: in content that the device holds, or else at the server. */
  source?: ChunkSource;
  giveWay?: GiveWay;
}

export interface ChunkSource {
  held: unknown;
  fetch: (names: string[]) => Promise<Chunk[]>;
}

export async function sealContent(
  { primitives, key }: ContentKey,
  label: Label,
  content: unknown,
  { id, base, giveWay }: Sealing = {},
): Promise<string> {
  const seal = async (kind: number, under: Label, ...parts: Bytes[]) =>
    sealBox(primitives, key, under, await pack(kind, concatBytes(...parts), giveWay));
  const { fields, bulk, jsonLength } = splitContent(primitives, content);
  // No device would unpack it. At its full size, the server refuses it as too large.
  if (jsonLength > MOST_BYTES) return sealBox(primitives, key, label, toJsonBytes(content));
  if (id === undefined || lengthOf(bulk) < LEAST_TO_CHUNK)
    return seal(KIND.whole, label, fields, ...bulk);

  const chunker = await Chunker.of(primitives, key, id);
  const baseBulk = splitContent(primitives, base ?? null).bulk;
  const known = lengthOf(baseBulk) < LEAST_TO_CHUNK ? [] : await chunker.cut(baseBulk, giveWay);
  const onServer = new Set(known.map(({ name }) => name));
  const chunks: Chunk[] = [];
  for (const { name, bytes } of await chunker.cut(bulk, giveWay)) {
    await giveWay?.();
    const box = onServer.has(name) ? '' : await seal(KIND.chunk, ['chunk', id, name], bytes);
    chunks.push({ name, box });
  }
  const head = await seal(KIND.head, label, sha256Of(primitives, ...bulk), fields);
  return joinChunks({ head, chunks });
}

/** Undefined if it does not open, is malformed, or names a chunk that cannot be found. */
export async function openContent(
  contentKey: ContentKey,
  label: Label,
  sealed: string,
  opening: Opening = {},
): Promise<unknown> {
  const { primitives, key } = contentKey;
  const text = splitChunks(sealed);
  const packed = text && (await openBox(primitives, key, label, text.head));
  if (!packed || (packed[0] === KIND.head) !== text.chunks.length > 0) return undefined;
  if (packed[0] !== KIND.whole && packed[0] !== KIND.head) return joinContent(primitives, packed);

  const plain = await unpack(packed, DIGEST_BYTES + MOST_BYTES, opening.giveWay);
  if (!plain) return undefined;
  if (packed[0] === KIND.whole) return joinContent(primitives, plain);
  const [digest, fields] = [plain.subarray(0, DIGEST_BYTES), plain.subarray(DIGEST_BYTES)];
  const bytes = await appendChunks(contentKey, fields, text.chunks, opening);
  const isIntact = bytes && equalBytes(digest, sha256Of(primitives, bytes.subarray(fields.length)));
  return isIntact ? joinContent(primitives, bytes) : undefined;
}

async function appendChunks(
  contentKey: ContentKey,
  fields: Bytes,
  chunks: Chunk[],
  opening: Opening,
): Promise<Bytes | null> {
  const { primitives, key } = contentKey;
  const { held, fetched } = await findNamed(contentKey, chunks, opening);
  const parts = [fields];
  let room = MOST_BYTES - fields.length;
  const open = async (name: string, box = '') => {
    const packed = await openBox(primitives, key, ['chunk', opening.id, name], box);
    return packed?.[0] === KIND.chunk ? unpack(packed, room) : null;
  };
  for (const { name, box } of chunks) {
    await opening.giveWay?.();
    const bytes = box
      ? await open(name, box)
      : (held.get(name) ?? (await open(name, fetched.get(name))));
    if (!bytes || bytes.length > room) return null;
    parts.push(bytes);
    room -= bytes.length;
  }
  // There may be too many of them to pass as arguments.
  const whole = new Uint8Array(lengthOf(parts));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

/** By their names: the bytes of the chunks that the device holds, and the boxes of those that it lacked. */
async function findNamed(
  { primitives, key }: ContentKey,
  chunks: Chunk[],
  { id, source, giveWay }: Opening,
) {
  const [held, fetched] = [new Map<string, Bytes>(), new Map<string, string>()];
  if (!source || id === undefined) return { held, fetched };
  const chunker = await Chunker.of(primitives, key, id);
  const { bulk } = splitContent(primitives, source.held ?? null);
  for (const { name, bytes } of await chunker.cut(bulk, giveWay)) held.set(name, bytes);
  const lacking = new Set(chunks.flatMap(({ name, box }) => (box || held.has(name) ? [] : name)));
  if (lacking.size > 0)
    for (const { name, box } of await source.fetch([...lacking])) fetched.set(name, box);
  return { held, fetched };
}

const lengthOf = (parts: Bytes[]) => parts.reduce((sum, { length }) => sum + length, 0);
