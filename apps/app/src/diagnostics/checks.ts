import { createCore, keyStoreIn, type Core, type Database, type Secrets } from '@shn/core';
import * as contracts from '@shn/core/self-check';
import { verify } from '@shn/core/self-check';
import { notifications } from '../platform/notifications';
import { systemPorts } from '../platform/ports';
import { withScratch, type Scratch } from '../platform/scratch';
import { tryNotification } from '../platform/trial-notification';
import type { NotificationPermission } from '../platform/types';

/** A setting of the phone that keeps a check from being made. */
export type Obstacle = Exclude<NotificationPermission, 'granted'>;

export class Blocked extends Error {
  constructor(readonly obstacle: Obstacle) {
    super(`Notifications are ${obstacle}`);
  }
}

/** What only the screen can supply. */
export interface Surroundings {
  tryEditor: () => Promise<void>;
  notificationLabels: { kind: string; title: string };
}

/** Rejects if it fails. `signal` says that nobody is waiting for it any more. */
export type Check = (signal: AbortSignal, around: Surroundings) => Promise<void>;

const onScratch =
  (work: (scratch: Scratch) => Promise<void>): Check =>
  (signal) =>
    withScratch(signal, work);

const onDatabase = (work: (database: Database, scratch: Scratch) => Promise<void>) =>
  onScratch(async (scratch) => {
    const database = await scratch.openDatabase();
    await work(database, scratch).finally(() => database.close());
  });

/** So that a broken keychain fails its own check and no other. */
function inMemory() {
  const kept = new Map<string, string>();
  const secrets: Secrets = {
    get: (name) => Promise.resolve(kept.get(name) ?? null),
    set: (name, value) => Promise.resolve(void kept.set(name, value)),
    remove: (name) => Promise.resolve(void kept.delete(name)),
  };
  return { ...systemPorts, secrets, keyStore: keyStoreIn(secrets, systemPorts.crypto) };
}

/** A core that has no server and no timers, so closing its database ends it. */
const onCore = (work: (core: Core) => Promise<void>) =>
  onDatabase(async (database, { openFiles }) =>
    work(await createCore({ ...inMemory(), database, files: openFiles() })),
  );

/** In the order in which they run. */
export const CHECKS = {
  database: onDatabase((database) => verify(contracts.DATABASE_CONTRACT, { database })),
  notes: onCore((core) => verify(contracts.NOTES_CONTRACT, core)),
  repeats: onCore((core) => verify(contracts.REPEATS_CONTRACT, core)),
  keychain: onScratch((scratch) => verify(contracts.SECRETS_CONTRACT, scratch)),
  crypto: () => verify(contracts.CRYPTO_CONTRACT, inMemory()),
  files: onScratch(({ openFiles }) => verify(contracts.FILES_CONTRACT, { files: openFiles() })),
  zips: onScratch(({ zips }) => verify(contracts.ZIPS_CONTRACT, zips)),
  turns: () => verify(contracts.TURNS_CONTRACT, systemPorts),
  editor: (_signal, { tryEditor }) => tryEditor(),
  notification: async (signal, { notificationLabels }) => {
    const permission = await notifications.permission();
    if (permission !== 'granted') throw new Blocked(permission);
    await tryNotification(notificationLabels, signal);
  },
} satisfies Record<string, Check>;

export type CheckName = keyof typeof CHECKS;
export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];
