import type { LiveState, NotePayload } from '../model/payloads';
import type { Transaction } from '../store/transaction';
import { openDocument } from './in-step';
import { loadLiveDocument } from './load-document';

type Versioned = Pick<NotePayload, 'body' | 'live'>;

/**
 * Both versions' edits: by their document if they share one, and otherwise by how each text differs
 * from `base`, the version that both came from. Null if they have neither in common.
 */
export async function mergeVersions(
  tx: Transaction,
  base: Versioned | null,
  kept: Versioned,
  other: Versioned,
): Promise<{ body: string; live: LiveState } | null> {
  if (!kept.live || !other.live) return null;
  if (base && isSameVersion(base, kept)) return { body: other.body, live: other.live };

  const mergeTextInto = async (live: LiveState, before: string, start: string) => {
    const document = await openDocument(live, before);
    document.rewrite((await loadLiveDocument()).mergeBodies(start, other.body, kept.body));
    // The document that is left behind may have had the salt of an invitation.
    document.salt(tx.newId());
    return { body: document.body, live: { id: live.id, state: document.encode() } };
  };
  if (kept.live.id !== other.live.id) return base && mergeTextInto(kept.live, kept.body, base.body);
  if (base && (await isRewrittenAgain(base, kept)))
    return mergeTextInto(other.live, other.body, base.body);

  const document = await openDocument(kept.live, kept.body);
  const { isMore } = document.merge(await openDocument(other.live, other.body));
  if (!isMore) return { body: kept.body, live: kept.live };
  return { body: document.body, live: { id: kept.live.id, state: document.encode() } };
}

export function isSameVersion(a: Versioned, b: Versioned): boolean {
  return a.body === b.body && a.live?.id === b.live?.id && a.live?.state === b.live?.state;
}

/**
 * Whether a script wrote the body of `earlier` and then that of `later`, and left the document alone.
 * Bringing that document to the later body would repeat the first write, for whoever has taken it in.
 */
export async function isRewrittenAgain(earlier: Versioned, later: Versioned): Promise<boolean> {
  if (!earlier.live || earlier.live.state !== later.live?.state) return false;
  return new (await loadLiveDocument())(earlier.live.state).body !== earlier.body;
}
