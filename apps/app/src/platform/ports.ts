import { systemClock } from '@shn/core';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { cryptoPorts } from './crypto';
import { openDatabase } from './database';
import { fileAccess } from './file-access';
import { openFiles } from './files';
import { network } from './network';
import { secrets } from './secrets';
import type { OpenPorts } from './types';

export const openPorts: OpenPorts = async () => ({
  database: await openDatabase(),
  files: openFiles(),
  fileAccess,
  secrets,
  ...cryptoPorts,
  network,
  clock: systemClock,
  randomUuid: randomUUID,
  deviceName: (Constants.deviceName ?? Platform.OS).slice(0, 100),
});
