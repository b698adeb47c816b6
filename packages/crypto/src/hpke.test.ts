import { Aes256Gcm, CipherSuite, DhkemX25519HkdfSha256, HkdfSha256 } from '@hpke/core';
import { x25519 } from '@noble/curves/ed25519.js';
import { expect, test } from 'vitest';
import { webPrimitives } from './adapters/web';
import { hpkeOpen, hpkeSeal } from './hpke';
import type { Bytes } from './primitives';

const suite = new CipherSuite({
  kem: new DhkemX25519HkdfSha256(),
  kdf: new HkdfSha256(),
  aead: new Aes256Gcm(),
});
const [privateKey, info, plain] = [32, 20, 32].map((length) =>
  webPrimitives.randomBytes(length),
) as [Bytes, Bytes, Bytes];
const publicKey = new Uint8Array(x25519.getPublicKey(privateKey));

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
