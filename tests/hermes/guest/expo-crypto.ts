/** Yjs numbers each new document with this. No stored byte may depend on that number. */
export function getRandomValues(values: Uint32Array): Uint32Array {
  return values.fill(Math.random() * 2 ** 32);
}
