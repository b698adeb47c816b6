import type { Person } from '@shn/protocol';
import { dequal } from 'dequal';
import { DeviceValue, type Queries } from '../store';

/** By email address, the public keys that this device first saw for each person. */
export type Pins = Map<string, NonNullable<Person['publicKeys']>>;

const storedFor = (userId: string) =>
  new DeviceValue<[string, NonNullable<Person['publicKeys']>][]>(`pins ${userId}`);

export async function loadPins(db: Queries, userId: string): Promise<Pins> {
  return new Map(await storedFor(userId).get(db));
}

export function hasChangedKeys(pins: Pins, { email, publicKeys }: Person): boolean {
  return pins.has(email) && !dequal(pins.get(email), publicKeys);
}

/** Pins those who have no pin yet or, on the user's word, all of them. */
export async function pin(
  db: Queries,
  userId: string,
  people: Person[],
  { replaces = false } = {},
): Promise<void> {
  const pins = await loadPins(db, userId);
  for (const { email, publicKeys } of people) {
    if (publicKeys && (replaces || !pins.has(email))) pins.set(email, publicKeys);
  }
  await storedFor(userId).set(db, [...pins]);
}
