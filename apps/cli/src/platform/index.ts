import { keyStoreIn, neverGivingWay, nodeStylePrimitives, systemClock } from '@shn/core';
import type { Database, Ports } from '@shn/core';
import nodeCrypto, { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from './database';
import { openFiles } from './files';
import { openLog } from './log';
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
    giveWay: neverGivingWay,
    log: openLog(folder),
    randomUuid: randomUUID,
    deviceName: `shn on ${hostname()}`.slice(0, 100),
  };
}
