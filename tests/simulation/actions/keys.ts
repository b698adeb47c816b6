import type { Encryption } from '@shn/core';
import { MASTER_PASSWORD } from '../../support/account';
import { weighted, type Action } from './action';
import { unreliable } from './mishaps';

/** A change of keys, on a network that is sound or not. */
function onKeys(change: (encryption: Encryption) => Promise<unknown>): Action {
  return (world, device) => {
    if (world.random.chance(30)) device.network.interceptor = unreliable(world, device);
    return change(device.core.encryption);
  };
}

export const KEYS = weighted({
  enable: [4, onKeys((keys) => keys.enable(MASTER_PASSWORD))],
  unlock: [10, onKeys((keys) => keys.unlock(MASTER_PASSWORD))],
  rewrap: [1, onKeys((keys) => keys.changePassword(MASTER_PASSWORD, MASTER_PASSWORD))],
  newRecoveryKey: [1, onKeys((keys) => keys.replaceRecoveryKey(MASTER_PASSWORD))],
  reencrypt: [1, onKeys((keys) => keys.reencrypt(MASTER_PASSWORD))],
  decrypt: [2, onKeys((keys) => keys.decrypt(MASTER_PASSWORD))],
  confirmDecrypt: [3, onKeys((keys) => keys.confirmDecrypt())],
});
