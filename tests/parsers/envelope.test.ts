import { openItem, sealItem, Vault, type Header } from '@shn/crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quickCrypto } from '../support/quick-crypto';
import { jumbleOf, runs, word } from './support';

const { vault } = await Vault.create(quickCrypto, 'p1', '2027-03-02T12:00:00Z');

const header: fc.Arbitrary<Header> = fc.record({
  id: word,
  type: fc.constantFrom('note', 'notebook'),
  lineage: fc.tuple(fc.uuid()),
  generation: fc.nat(),
  updatedAt: fc.string(),
  deleted: fc.boolean(),
  fileIds: fc.array(word, { maxLength: 2 }),
});
const content = fc.record({ body: fc.string({ unit: 'binary' }) }, { noNullPrototype: true });
const splice = fc.tuple(fc.nat(), fc.nat(2), jumbleOf([':', '=', 'A', ' ', 'AES256GCM:'], 2));

test('an envelope opens beside its own header, and beside none that differs in a field', async () => {
  await fc.assert(
    fc.asyncProperty(header, header, content, async (own, other, content) => {
      const { keyId, cipherText } = await sealItem(vault, own, content, null);
      expect(await openItem(vault, own, keyId, cipherText)).toMatchObject({ content });
      for (const [field, value] of Object.entries(other)) {
        if (JSON.stringify(value) === JSON.stringify(own[field as keyof Header])) continue;
        expect(await openItem(vault, { ...own, [field]: value }, keyId, cipherText)).toBe(
          'tampered',
        );
      }
    }),
    runs(100),
  );
});

test('a changed envelope is reported, or else is another spelling of the same content', async () => {
  await fc.assert(
    fc.asyncProperty(header, content, splice, async (own, content, [place, removed, inserted]) => {
      const { keyId, cipherText } = await sealItem(vault, own, content, null);
      const at = place % cipherText.length;
      const changed = cipherText.slice(0, at) + inserted + cipherText.slice(at + removed);
      const opened = await openItem(vault, own, keyId, changed);
      if (opened !== 'tampered') expect(opened).toMatchObject({ content });
    }),
    runs(500),
  );
});
