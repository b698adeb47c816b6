// The envelope of a version in History. docs/security.md has its format.
import { epochOf, JsonCipher, labelOfVersion, openContent, sealContent } from '@shn/crypto';
import type { VersionForm, VersionHeader } from '@shn/protocol';
import { CoreError, type GiveWay } from '../model';
import type { Queries } from '../store';
import { expectsPlain, type Keys } from './keychain';
import { isBorrowing, mayWrite, membersOf, needsReissue, type Access } from './access';
import { loadAccess, loadRosters } from './rosters';

/** This account's access to the space that a note is in now, and to the one that its version names. */
export interface Spaces {
  present: Access | undefined;
  named: Access | undefined;
}

export async function loadSpaces(
  db: Queries,
  { noteId, audience }: VersionHeader,
): Promise<Spaces> {
  const present = await loadAccess(db, noteId);
  if (!audience) return { present, named: undefined };
  const { spaceId } = audience;
  if (spaceId === present?.spaceId) return { present, named: present };
  return { present, named: (await loadRosters(db, [spaceId])).get(spaceId) };
}

/** Whether the note is still in the version's space, and one of its audience is still a member. */
function hasReader({ present, named }: Spaces, { audience }: VersionHeader): boolean {
  const members = named === present ? membersOf(present) : [];
  return members.some(({ shareId }) => audience?.shareIds.includes(shareId));
}

export function maySendVersion(spaces: Spaces, header: VersionHeader): boolean {
  return mayWrite(spaces.present) && (!isBorrowing(spaces.present) || hasReader(spaces, header));
}

/**
 * Someone else's note follows its roster. The owner seals for the space if a member may read the version
 * and the space's key is a present one, and otherwise under the master key, so that a conversion never waits.
 */
export async function sealVersion(
  { primitives, vault, outgoing }: Keys,
  spaces: Spaces,
  header: VersionHeader,
  content: unknown,
  giveWay: GiveWay,
): Promise<VersionForm> {
  const { present } = spaces;
  const spaceKeyId = present?.roster?.seal?.keyId;
  const keyId = isBorrowing(present) ? spaceKeyId : outgoing?.keyId;
  if (!outgoing) throw new CoreError('locked');
  if (!keyId) return { data: JSON.stringify(content) };

  const label = labelOfVersion(header, keyId);
  const spaceKey = hasReader(spaces, header) && !needsReissue(present) && present?.spaceKey;
  if (spaceKey && spaceKeyId === keyId) {
    const cipher = await JsonCipher.of(primitives, spaceKey);
    return {
      keyId,
      epoch: epochOf(spaceKey),
      data: await sealContent(cipher, label, content, { giveWay }),
    };
  }
  if (!vault || isBorrowing(present)) throw new CoreError('locked');
  const master = { primitives, key: vault.master };
  return { keyId, data: await sealContent(master, label, content, { giveWay }) };
}

export interface OpenedVersion {
  /** Undefined if it does not open. */
  content: unknown;
  /**
   * `plain` is in the clear where it should be sealed. `other-space` is under the key of a space that the
   * note is not in, whose members could have made it up.
   */
  doubt: 'plain' | 'other-space' | null;
}

export async function openVersion(
  keys: Keys,
  spaces: Spaces,
  version: VersionHeader & VersionForm,
  giveWay: GiveWay,
): Promise<OpenedVersion> {
  const { present, named } = spaces;
  const { keyId, epoch, data } = version;
  if (!keyId) {
    const isExpected = isBorrowing(present) ? !present?.roster?.seal : expectsPlain(keys);
    return { content: parseJson(data), doubt: isExpected ? null : 'plain' };
  }
  const cipher = await findCipher(keys, spaces, keyId, epoch);
  const label = labelOfVersion(version, keyId);
  const content = cipher ? await openContent(cipher, label, data, { giveWay }) : undefined;
  return { content, doubt: epoch !== undefined && named !== present ? 'other-space' : null };
}

async function findCipher(
  { primitives, vault }: Keys,
  spaces: Spaces,
  keyId: string,
  epoch?: string,
) {
  const { present, named } = spaces;
  if (epoch === undefined) {
    const master = await vault?.findKey(keyId);
    return master && new JsonCipher(primitives, master);
  }
  const mayNameIt = named === present || (!isBorrowing(present) && named?.role === 'owner');
  const key = mayNameIt && named?.epochs[epoch];
  return key ? JsonCipher.of(primitives, key) : null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
