import { systemClock, takingTurns, type Ports } from '@shn/core';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { cryptoPorts } from './crypto';
import { openDatabase } from './database';
import { fileAccess } from './file-access';
import { openFiles } from './files';
import { log } from './log';
import { network } from './network';
import { secrets } from './secrets';
import type { OpenPorts } from './types';

/** The ports that hold none of the user's data. */
export const systemPorts: Omit<Ports, 'database' | 'files' | 'secrets' | 'keyStore'> = {
  crypto: cryptoPorts.crypto,
  network,
  clock: systemClock,
  // Unlike a timer, this goes on firing while Android has the app in the background.
  giveWay: takingTurns(() => new Promise((resume) => requestIdleCallback(() => resume()))),
  log,
  randomUuid: randomUUID,
  deviceName: (Constants.deviceName ?? Platform.OS).slice(0, 100),
};

export const openPorts: OpenPorts = async () => ({
  ...systemPorts,
  database: await openDatabase(),
  files: openFiles(),
  fileAccess,
  secrets,
  keyStore: cryptoPorts.keyStore,
});
