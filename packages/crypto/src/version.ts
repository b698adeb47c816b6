import type { VersionHeader } from '@shn/protocol';
import type { Label } from './box';

/** Binds an earlier version of a note to that note, its base and its audience. */
export function labelOfVersion(
  { noteId, id, baseId, audience }: VersionHeader,
  keyId: string,
): Label {
  const { spaceId = null, shareIds = [] } = audience ?? {};
  return ['version', noteId, id, baseId ?? null, keyId, spaceId, shareIds];
}
