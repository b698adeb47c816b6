import type { Item, PushedItem } from '@shn/protocol';
import { isFilingId, type Version } from '../model/items';
import { isItemType, PAYLOAD_VERSION, payloadSchemas } from '../model/payloads';

/** Why an item from the server had to be set aside. */
export type ReadProblem = 'newer-version' | 'unreadable';

/** The only place where items change between their form on the device and on the wire. */
export function encode(version: Version): PushedItem {
  const { id, type, revision, lineage, writtenAt: updatedAt } = version;
  const envelope = { id, type, revision, lineage, updatedAt };
  if (!version.payload) return { ...envelope, deleted: true };
  const files = version.type === 'note' ? version.payload.files : [];
  const fileIds = files.length > 0 ? files.map((file) => file.id) : undefined;
  return { ...envelope, content: version.payload, fileIds };
}

export function decode(item: Item): Version | ReadProblem {
  const { id, type, revision, lineage, storedAt, content } = item;
  if (!isItemType(type)) return 'newer-version';
  if (isFilingId(id) !== (type === 'filing')) return 'unreadable';
  const envelope = { id, type, revision, lineage, storedAt, writtenAt: item.updatedAt };
  if (item.deleted) return { ...envelope, payload: null };

  if (typeof content !== 'object') return 'unreadable';
  if (Number(content.v) > PAYLOAD_VERSION) return 'newer-version';
  // A script that writes through the API need not date its notes twice.
  const payload = payloadSchemas[type].safeParse(
    type === 'note' || type === 'notebook' ? withTimes(content, type, storedAt) : content,
  );
  return payload.success ? ({ ...envelope, payload: payload.data } as Version) : 'unreadable';
}

function withTimes(content: object, type: 'note' | 'notebook', time: string): object {
  return { createdAt: time, ...(type === 'note' && { updatedAt: time }), ...content };
}
