import { hasSoundRounds, type Vault } from '@shn/crypto';
import type { Keyring } from '@shn/protocol';
import { dequal } from 'dequal';
import type { IncidentKind } from '../model';
import { agreeingOn, type KeyState } from './key-state';

/** The server's keyring, if it has one, and whether a key on this device opens it. */
export interface Shown {
  keyring: Keyring | undefined;
  isAuthentic: boolean;
}

export interface Verdict {
  state: KeyState;
  incident?: IncidentKind;
}

/** For another server or account: forgets what the former one was seen to hold, and keeps the key. */
export function forAccount(state: KeyState, account: string): KeyState {
  if (state.account === account) return state;
  const hasKey = state.trusted !== null;
  const isRequired = state.isRequired && hasKey;
  return {
    ...state,
    account,
    offered: null,
    isRequired,
    publishedSerial: null,
    isConverting: hasKey,
  };
}

/**
 * Decides what to believe of the server's keyring. No answer from a server turns encryption off or
 * takes it back a step: at worst the device locks, and then it sends nothing.
 */
export function judgeKeyring(
  state: KeyState,
  vault: Vault | null,
  { keyring, isAuthentic }: Shown,
): Verdict {
  const { trusted, publishedSerial, isRequired } = state;
  // Another device may meanwhile have converted things to the keyring that the server shows.
  const insist = (incident: IncidentKind | false): Verdict => ({
    state: { ...state, offered: null, needsPublishing: true, isConverting: true },
    incident: incident || undefined,
  });

  if (!keyring) {
    if (!isRequired) return { state: { ...state, offered: null, needsPublishing: false } };
    return trusted
      ? insist(publishedSerial !== null && !state.needsPublishing && 'missing-key')
      : { state, incident: 'missing-key' };
  }
  if (dequal(keyring, trusted)) return { state: agreeingOn(state, keyring) };

  const isSameKey = keyring.keyId === trusted?.keyId;
  const isOlder = isSameKey ? keyring.serial < trusted.serial : vault?.follows(keyring.keyId);
  if (isOlder) return insist(keyring.serial < (publishedSerial ?? 0) && 'rolled-back');
  if (isAuthentic) return { state: agreeingOn(state, keyring) };

  const weakness = hasSoundRounds(keyring) ? undefined : 'weak-key';
  if (isSameKey && vault) return insist(weakness ?? 'forged-key');
  // The account was decrypted once, and this device has just turned encryption on again.
  if (!keyring.isOn && trusted?.isOn && publishedSerial === null && !state.offered)
    return insist(false);
  return {
    state: {
      ...state,
      offered: keyring,
      isRequired: isRequired || keyring.isOn,
      needsPublishing: false,
    },
    incident: weakness,
  };
}
