import { neverGivingWay, systemClock } from '@shn/core';
import { nameBrowser } from './browser-name';
import { cryptoPorts } from './crypto.web';
import { log } from './log.web';
import { network } from './network.web';
import { secrets } from './secrets.web';
import { openStorage } from './storage.web';
import type { OpenPorts } from './types';

export const openPorts: OpenPorts = async (onWaiting) => ({
  ...(await openStorage(onWaiting)),
  secrets,
  ...cryptoPorts,
  network,
  clock: systemClock,
  giveWay: neverGivingWay,
  log,
  randomUuid: () => crypto.randomUUID(),
  deviceName: nameBrowser(navigator),
});
