import { displayNameSchema, type NamedPerson } from '@shn/protocol';
import { dequal } from 'dequal';
import { DeviceValue, type Queries, type Transaction } from '../../store';
import { readOwner } from '../../trust';

/** On another server, the same address may be someone else's. */
async function storedNames(db: Queries) {
  return new DeviceValue<[string, string][]>(`names ${(await readOwner(db))?.userId ?? ''}`);
}

/** By email address, the display names of this account and of those whom it shares with. */
export async function loadNames(db: Queries): Promise<Map<string, string>> {
  return new Map(await (await storedNames(db)).get(db));
}

/** A name that an honest server would have refused counts as none. */
export async function takeInNames(tx: Transaction, people: NamedPerson[] = []): Promise<void> {
  if (people.length === 0) return;
  const before = await loadNames(tx);
  const names = new Map(before);
  for (const { email, name } of people) {
    const { data } = displayNameSchema.safeParse(name);
    if (data) names.set(email, data);
    else names.delete(email);
  }
  if (dequal(names, before)) return;
  await (await storedNames(tx)).set(tx, [...names]);
  tx.announce('people');
}
