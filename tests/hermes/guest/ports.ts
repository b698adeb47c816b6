/* eslint-disable @typescript-eslint/require-await -- As on a phone, files and ciphers only look asynchronous. */
import { keyStoreIn, type Ports, type Primitives } from '@shn/core';
import type { Bridge } from './bridge';

const START = Date.parse('2027-03-02T12:00:00Z');

/** The ports of the device with this name. Its timers never fire, and its sockets never open. */
export function portsOver(bridge: Bridge, device: string): Ports {
  const { immediate, deferred, giveWay } = bridge;
  const crypto = primitivesOver(bridge);
  const secrets: Ports['secrets'] = {
    get: (name) => deferred.getSecret(`${device} ${name}`),
    set: (name, value) => deferred.setSecret(`${device} ${name}`, value),
    remove: (name) => deferred.setSecret(`${device} ${name}`, null),
  };
  const nothing = () => undefined;
  let time = START;
  return {
    database: {
      query: (sql, params) => deferred.query(device, sql, params),
      exec: (script) => deferred.exec(device, script),
      close: async () => undefined,
    },
    files: {
      size: async (name) => immediate.fileSize(`${device}/${name}`),
      read: async (name, offset, length) => immediate.readFile(`${device}/${name}`, offset, length),
      write: async (name, offset, bytes) => immediate.writeFile(`${device}/${name}`, offset, bytes),
      remove: async (name) => immediate.removeFile(`${device}/${name}`),
    },
    secrets,
    crypto,
    keyStore: keyStoreIn(secrets, crypto),
    network: {
      isOnline: async () => true,
      isCellular: async () => false,
      onReconnect: () => nothing,
      fetch: fetchOver(bridge),
      openSocket: () => ({ send: nothing, close: nothing, addEventListener: nothing }),
    },
    clock: { now: () => new Date(time++), after: () => nothing },
    giveWay,
    log: { failed: () => nothing, read: () => '' },
    randomUuid: () => immediate.randomUuid(),
    deviceName: device,
  };
}

function primitivesOver({ immediate, deferred }: Bridge): Primitives {
  return {
    randomBytes: (length) => immediate.randomBytes(length),
    createSha256() {
      const id = immediate.startHash();
      return {
        update: (bytes) => immediate.addToHash(id, bytes),
        digest: () => immediate.finishHash(id),
      };
    },
    pbkdf2: (password, salt, rounds) => deferred.pbkdf2(password, salt, rounds),
    importKey: async (key) => ({
      encrypt: async (nonce, plain, label) => immediate.encrypt(key, nonce, plain, label),
      decrypt: async (nonce, sealed, label) => immediate.decrypt(key, nonce, sealed, label),
    }),
    toBase64: (bytes) => immediate.toBase64(bytes),
    fromBase64: (text) => immediate.fromBase64(text),
  };
}

function fetchOver({ deferred }: Bridge): typeof fetch {
  return async (url, { method = 'GET', headers, body } = {}) => {
    const sent = { method, headers: [...new Headers(headers)].sort(), body };
    const { status, answered, text, bytes } = await deferred.fetch(url as string, sent);
    return {
      status,
      headers: new Headers(answered),
      text: async () => text,
      arrayBuffer: async () => bytes?.buffer,
    } as Response;
  };
}
