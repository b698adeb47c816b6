// An item's content as bytes. A note's body and document follow its other fields, each behind a zero
// byte, which JSON never holds. The document goes as bytes: in base64, one edit would change all that follows it.
import { fromJsonBytes, toJsonBytes } from './box';
import type { Bytes, Primitives } from './primitives';

export interface ContentParts {
  fields: Bytes;
  /** The body and the document, as far as the content has them. */
  bulk: Bytes[];
  /** Of the content as one JSON text, within a few bytes. */
  jsonLength: number;
}

interface NoteLike {
  body?: unknown;
  live?: { state?: unknown } | null;
}

export function splitContent(primitives: Primitives, content: unknown): ContentParts {
  const note = (content ?? {}) as NoteLike;
  if (typeof note.body !== 'string') {
    const fields = toJsonBytes(content);
    return { fields, bulk: [], jsonLength: fields.length };
  }
  const state = decodeExactly(primitives, note.live?.state);
  const fields = toJsonBytes({
    ...note,
    body: '',
    ...(state && { live: { ...note.live, state: '' } }),
  });
  const body = toJsonBytes(note.body);
  const jsonLength = fields.length + body.length + Math.ceil(((state?.length ?? 0) * 4) / 3);
  return { fields, bulk: (state ? [body, state] : [body]).map(behindZero), jsonLength };
}

/** Reads the parts, laid end to end. Undefined if they are malformed. */
export function joinContent(primitives: Primitives, bytes: Bytes): unknown {
  try {
    const bodyAt = bytes.indexOf(0);
    if (bodyAt < 0) return fromJsonBytes(bytes);
    const stateAt = bytes.indexOf(0, bodyAt + 1);
    const fields = fromJsonBytes(bytes.subarray(0, bodyAt)) as NoteLike;
    const body = fromJsonBytes(bytes.subarray(bodyAt + 1, stateAt < 0 ? undefined : stateAt));
    if (fields.body !== '') return undefined;
    if (stateAt < 0) return { ...fields, body };
    if (fields.live?.state !== '') return undefined;
    const state = primitives.toBase64(bytes.subarray(stateAt + 1));
    return { ...fields, body, live: { ...fields.live, state } };
  } catch {
    return undefined;
  }
}

/** Null unless encoding the bytes gives the same text again. */
function decodeExactly(primitives: Primitives, text: unknown): Bytes | null {
  if (typeof text !== 'string') return null;
  try {
    const bytes = primitives.fromBase64(text);
    return primitives.toBase64(bytes) === text ? bytes : null;
  } catch {
    return null;
  }
}

function behindZero(bytes: Bytes): Bytes {
  const marked = new Uint8Array(bytes.length + 1);
  marked.set(bytes, 1);
  return marked;
}
