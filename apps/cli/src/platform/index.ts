import { keyStoreIn, nodeStylePrimitives, systemClock, type Database, type Ports } from '@shn/core';
import nodeCrypto, { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from './database';
import { openFiles } from './files';
import { network } from './network';
import { openSecrets } from './secrets';

export { openDatabase };

/** A device that keeps everything in `folder`, which only this user can read. */
export function openPorts(folder: string, database?: Database): Ports {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const secrets = openSecrets(join(folder, 'secrets'));
  const crypto = nodeStylePrimitives(nodeCrypto, Buffer);
  return {
    database: database ?? openDatabase(join(folder, 'notes.sqlite')),
    files: openFiles(join(folder, 'files')),
    secrets,
    crypto,
    keyStore: keyStoreIn(secrets, crypto),
    network,
    clock: systemClock,
    randomUuid: randomUUID,
    deviceName: `shn on ${hostname()}`.slice(0, 100),
  };
}
