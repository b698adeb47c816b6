import type { Keyring } from '@shn/protocol';
import { DeviceValue, type Queries } from '../store';

export type KeyChange = 'password' | 'recovery-key' | 're-encrypt' | 'decrypt' | 'keep';

/** What this device knows of its account's encryption. The keys themselves are in the key store. */
export interface KeyState {
  /** The newest keyring that this device has made or opened. */
  trusted: Keyring | null;
  /** One from the server that only the password can vouch for. */
  offered: Keyring | null;
  /** Set by any sign that encryption is on, and cleared only by the user: nothing may leave in the clear. */
  isRequired: boolean;
  /** The server and email address that the fields below are about. */
  account: string | null;
  /** The serial of the last trusted keyring that the server was seen to hold. */
  publishedSerial: number | null;
  /** The server lacks `trusted`. */
  needsPublishing: boolean;
  /** Items and files in an earlier form may still be on the server, with no foul play. */
  isConverting: boolean;
  /** A change that the user made and the server was sent, with no answer yet. `secrets` is its keyring's. */
  unanswered?: { change: KeyChange; secrets: string };
  /** A change that seemed to fail and has turned out to be made, until the user has been told. */
  lateChange?: KeyChange;
}

export const NEVER_ENCRYPTED: KeyState = {
  trusted: null,
  offered: null,
  isRequired: false,
  account: null,
  publishedSerial: null,
  needsPublishing: false,
  isConverting: false,
};

const stored = new DeviceValue<KeyState>('keys');

export async function readKeyState(db: Queries): Promise<KeyState> {
  return (await stored.get(db)) ?? NEVER_ENCRYPTED;
}

export function writeKeyState(db: Queries, state: KeyState): Promise<void> {
  return stored.set(db, state);
}

/** The state once `keyring` has proved authentic. */
export function trusting(state: KeyState, keyring: Keyring): KeyState {
  const changesForm = keyring.keyId !== state.trusted?.keyId || keyring.isOn !== state.trusted.isOn;
  // In the keyrings that it missed, encryption may have been turned off and on again.
  const missedSome = keyring.serial > (state.trusted?.serial ?? 0) + 1;
  return {
    ...state,
    trusted: keyring,
    offered: null,
    isRequired: state.isRequired || keyring.isOn,
    isConverting: state.isConverting || changesForm || missedSome,
  };
}

/** The state once the server is known to hold `keyring`, which is authentic. */
export function agreeingOn(state: KeyState, keyring: Keyring): KeyState {
  const agreed = {
    ...trusting(state, keyring),
    publishedSerial: keyring.serial,
    needsPublishing: false,
  };
  const { unanswered, ...answered } = agreed;
  if (unanswered?.secrets === keyring.secrets)
    return { ...answered, isRequired: keyring.isOn, lateChange: unanswered.change };
  // While the keyring is the one that the change was made from, its request may still arrive.
  return keyring.secrets === state.trusted?.secrets ? agreed : answered;
}
