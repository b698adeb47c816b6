import { Aes256Gcm, CipherSuite, DhkemX25519HkdfSha256, HkdfSha256 } from '@hpke/core';
import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { expect, test } from 'vitest';
import { webPrimitives } from './adapters/web';
import { hpkeOpen, hpkeSeal } from './hpke';
import type { Bytes, Primitives } from './primitives';

const suite = new CipherSuite({
  kem: new DhkemX25519HkdfSha256(),
  kdf: new HkdfSha256(),
  aead: new Aes256Gcm(),
});
const [privateKey, info, plain] = [32, 20, 32].map((length) =>
  webPrimitives.randomBytes(length),
) as [Bytes, Bytes, Bytes];
const publicKey = new Uint8Array(x25519.getPublicKey(privateKey));

/** From RFC 9180's test-vectors.json: base mode, KEM 0x20, KDF 1 and AEAD 2, the first encryption. */
const VECTOR = {
  skEm: '179d4b53b6365c45b600c4163b61d95cbc2f4d9e36f1695558dce265ab8bab11',
  skRm: '497b4502664cfea5d5af0b39934dac72242a74f8480451e1aee7d6a53320333d',
  pkRm: '430f4b9859665145a6b1ba274024487bd66f03a2dd577d7753c68d7d7d00c00c',
  enc: '6c93e09869df3402d7bf231bf540fadd35cd56be14f97178f0954db94b7fc256',
  ct: 'e5d84cd531cfb583096e7cfa9641bd3079cf3a91cda813c52deb5f512be9931980a41de125a925cdad859d5b7a',
  info: utf8ToBytes('Ode on a Grecian Urn'),
  pt: utf8ToBytes('Beauty is truth, truth beauty'),
  aad: utf8ToBytes('Count-0'),
};

test('it seals and opens the vector of RFC 9180', async () => {
  const { skEm, skRm, pkRm, enc, ct, info, pt, aad } = VECTOR;
  // The vector has associated data, which note keys do without.
  const fixed: Primitives = {
    ...webPrimitives,
    randomBytes: () => hexToBytes(skEm),
    async importKey(raw) {
      const key = await webPrimitives.importKey(raw);
      return {
        encrypt: (nonce, bytes) => key.encrypt(nonce, bytes, aad),
        decrypt: (nonce, bytes) => key.decrypt(nonce, bytes, aad),
      };
    },
  };
  expect(bytesToHex(await hpkeSeal(fixed, hexToBytes(pkRm), info, pt))).toBe(enc + ct);
  expect(await hpkeOpen(fixed, hexToBytes(skRm), info, hexToBytes(enc + ct))).toEqual(pt);
});

test('it seals nothing for a key that would give every sender the same secret', async () => {
  await expect(hpkeSeal(webPrimitives, new Uint8Array(32), info, plain)).rejects.toThrow();
});

test('another implementation of HPKE opens what this one seals', async () => {
  const sealed = await hpkeSeal(webPrimitives, publicKey, info, plain);
  const recipientKey = await suite.kem.importKey('raw', privateKey.buffer, false);
  const opened = await suite.open(
    { recipientKey, enc: sealed.slice(0, 32), info },
    sealed.slice(32),
  );
  expect(new Uint8Array(opened)).toEqual(plain);
});

test('this one opens what another seals, and only with the same info', async () => {
  const recipientPublicKey = await suite.kem.importKey('raw', publicKey.buffer);
  const { enc, ct } = await suite.seal({ recipientPublicKey, info }, plain);
  const sealed = Uint8Array.of(...new Uint8Array(enc), ...new Uint8Array(ct));
  expect(await hpkeOpen(webPrimitives, privateKey, info, sealed)).toEqual(plain);
  await expect(hpkeOpen(webPrimitives, privateKey, plain, sealed)).rejects.toThrow();
});
