import { FormatError } from '../problems';

/** Turns whatever a decoder throws into the one failure that a user can act on. */
export async function* damageNamed<Item>(items: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    yield* items;
  } catch (cause) {
    throw new FormatError('cut-off', undefined, { cause });
  }
}
