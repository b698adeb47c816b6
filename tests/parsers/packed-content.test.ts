import { openContent, sealContent, type Bytes } from '@shn/crypto';
import { joinChunks, LIMITS, splitChunks, type ChunkedText } from '@shn/protocol';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { prose } from '../support/prose';
import { quickCrypto as primitives } from '../support/quick-crypto';
import { jumbleOf, runs } from './support';

const key = { primitives, key: await primitives.importKey(primitives.randomBytes(32)) };
const [id, LARGE] = ['trip', prose(30_000)];
const seal = (content: unknown, base?: unknown) =>
  sealContent(key, ['item'], content, { id, base });
const open = (sealed: string) => openContent(key, ['item'], sealed, { id });
const chunksOf = (sealed: string) => splitChunks(sealed) as ChunkedText;

const anyText = fc.oneof(fc.string({ unit: 'binary' }), jumbleOf(['\0', '\ud800', '"', '.'], 4));
const note = fc.record({
  title: anyText,
  body: fc.oneof(
    anyText,
    anyText.map((text) => LARGE + text),
    fc.jsonValue(),
  ),
  live: fc.oneof(
    fc.jsonValue(),
    fc.record({ id: anyText, state: fc.oneof(fc.base64String(), anyText) }),
  ),
});

test('any content opens as the JSON that was sealed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(note, fc.jsonValue()), async (content) => {
      expect(JSON.stringify(await open(await seal(content)))).toBe(JSON.stringify(content));
    }),
    runs(300),
  );
});

test('an outline opens from any version that the device holds, and the chunks that it lacks', async () => {
  const edit = fc
    .tuple(fc.nat(LARGE.length), fc.nat(3000), anyText)
    .map(([at, removed, added]) => ({
      body: LARGE.slice(0, at) + added + LARGE.slice(at + removed),
    }));
  await fc.assert(
    fc.asyncProperty(edit, fc.oneof(edit, note, fc.constant(null)), async (content, held) => {
      const { chunks } = chunksOf(await seal(content));
      const fetch = (names: string[]) =>
        Promise.resolve(chunks.filter(({ name }) => names.includes(name)));
      const outline = await seal(content, content);

      expect(chunksOf(outline).chunks).toEqual(chunks.map(({ name }) => ({ name, box: '' })));
      expect(await openContent(key, ['item'], outline, { id, source: { held, fetch } })).toEqual(
        content,
      );
    }),
    runs(40),
  );
});

test('chunks open in no other order or number, nor beside those of another version', async () => {
  const text = chunksOf(await seal({ body: LARGE }));
  const others = chunksOf(await seal({ body: `X${LARGE}X` })).chunks;
  const change = fc.tuple(
    fc.nat(text.chunks.length),
    fc.nat(2),
    fc.subarray(others, { maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(change, async ([at, removed, added]) => {
      const chunks = [...text.chunks.slice(0, at), ...added, ...text.chunks.slice(at + removed)];
      const namesIn = (list: typeof chunks) => list.map(({ name }) => name).join();
      const isSame = namesIn(chunks) === namesIn(text.chunks);
      expect(await open(joinChunks({ ...text, chunks }))).toEqual(
        isSame ? { body: LARGE } : undefined,
      );
    }),
    runs(200),
  );
});

test('whatever someone with the key puts in a box, opening it never throws, nor gives much more than came', async () => {
  const bytes = fc.oneof(
    fc.uint8Array({ maxLength: 40 }),
    jumbleOf(['{"body":""', ',"live":{"state":""}', '}', '\0', '"a"', 'null'], 6).map((text) =>
      Buffer.from(text),
    ),
    fc.nat(100_000).map((length) => Buffer.from(`"${'a'.repeat(length)}"`)),
  );
  const block = fc
    .tuple(bytes, fc.boolean(), fc.constantFrom(0, 0, 0, 1, -1), fc.nat(2))
    .map(([plain, isDeflated, lie, cut]) => {
      const data = (isDeflated ? deflateRawSync(plain) : plain).subarray(0, 60_000);
      const length = plain.length + lie;
      return [length >> 8, length, data.length >> 8, data.length, ...data.subarray(cut >> 1)];
    });
  await fc.assert(
    fc.asyncProperty(fc.nat(4), fc.array(block, { maxLength: 3 }), async (kind, blocks) => {
      const [plain, nonce] = [Uint8Array.from([kind, ...blocks.flat()]), randomBytes(12) as Bytes];
      const sealed = await key.key.encrypt(nonce, plain, new TextEncoder().encode('["item"]'));
      const box = Buffer.concat([nonce, sealed]).toString('base64');
      for (const text of [box, `${box}.`, `${box}.AAAAAAAAAAAA${box}`])
        expect(JSON.stringify((await open(text)) ?? null).length).toBeLessThan(8 * box.length);
    }),
    runs(500),
  );
});

test('the largest item fits when sealed, even if it hardly compresses', async () => {
  // Characters of two bytes, all equally likely.
  const units = new Uint16Array(randomBytes(LIMITS.itemBytes - 20).buffer);
  const body = Buffer.from(units.map((unit) => 128 + (unit % 1920)).buffer).toString('utf16le');

  const sealed = await seal({ body });

  expect(sealed.length).toBeLessThan(LIMITS.cipherTextBytes);
  expect(((await open(sealed)) as { body: string }).body === body).toBe(true);
});

test('content that no device would unpack is left too large for the server', async () => {
  const sealed = await seal({ body: 'a'.repeat(13 * 1024 * 1024) });
  expect(sealed.length).toBeGreaterThan(LIMITS.cipherTextBytes);
});
