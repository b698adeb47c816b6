// The stock Hermes program can only print. So a scenario first runs on Node, where each call to
// native code is answered for real and written to a tape; Hermes then gets its answers from the tape.

/** A call and what came of it, both printed. */
export type Exchange = [call: string, outcome: string];

export interface Tape {
  scenario: string;
  /** Calls that answer at once. */
  immediate: Exchange[];
  /** Calls that answer in a later turn, in the order of their answers. */
  deferred: Exchange[];
}

export type Outcome = { value: unknown } | { failure: { name: string; message: string } };

const BYTES_AT_ONCE = 8192;

function toBase64(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE) {
    const part = bytes.subarray(start, start + BYTES_AT_ONCE);
    parts.push(Reflect.apply(String.fromCharCode, null, part) as string);
  }
  return btoa(parts.join(''));
}

function fromBase64(base64: string): Uint8Array {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** JSON that can also hold bytes. */
export function printValue(value: unknown): string {
  return JSON.stringify(value, function (this: Record<string, unknown>, key, printed: unknown) {
    const original = this[key];
    return original instanceof Uint8Array ? { $bytes: toBase64(original) } : printed;
  });
}

export function parseValue(json: string): unknown {
  if (!json.includes('"$bytes"')) return JSON.parse(json);
  return JSON.parse(json, (_key, value: { $bytes?: string } | null) =>
    value?.$bytes === undefined ? value : fromBase64(value.$bytes),
  );
}

export function valueOf(outcome: Outcome): unknown {
  if (!('failure' in outcome)) return outcome.value;
  throw Object.assign(new Error(outcome.failure.message), outcome.failure);
}
