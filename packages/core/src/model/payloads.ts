import * as z from 'zod';

/** Raised only for a change that older apps would misread. New fields need no new version. */
export const PAYLOAD_VERSION = 1;

// Every object is loose, so that fields from newer apps survive this app's edits.
const versioned = z.looseObject({ v: z.literal(PAYLOAD_VERSION).default(PAYLOAD_VERSION) });
const optionalText = z.string().nullable().default(null);
const flag = z.boolean().default(false);
const time = z.iso.datetime();
const optionalTime = time.nullable().default(null);

/** While it equals `deletedAt`, the item stays in Trash until the user removes it. */
const heldSince = time.optional();

export const fileSchema = z.looseObject({
  id: z.string().regex(/^[0-9a-z][0-9a-z-]{0,55}$/),
  filename: z.string(),
  mime: z.string(),
  size: z.int().min(0),
  sha256: z.string(),
  /** Seals the file while encryption is on. Made with the file, so that converting edits no note. */
  key: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
  /** Its link was cut before it had synced. It is listed only until the note is next saved. */
  isCut: z.boolean().optional(),
});

/** A Yjs document in base64, whose text is the body. Versions with one `id` always merge. */
const liveSchema = z.object({ id: z.string(), state: z.string() });

/** Where an item stands inside a shared notebook. Everyone who sees the item sees it there. */
const placeSchema = z.object({
  /** The shared notebook. */
  spaceId: z.string(),
  /** That one, or one inside it. */
  notebookId: z.string(),
});

export const payloadSchemas = {
  /** What everyone who can see a note sees alike. */
  note: versioned.extend({
    title: z.string(),
    body: z.string(),
    isTodo: flag,
    todoDone: flag,
    dueAt: optionalTime,
    recurrence: optionalText,
    /** YYYY-MM-DD, on a daily note. */
    dailyDate: optionalText,
    /** On a daily note, the other notes of its day that have been folded into it. */
    foldedIds: z.array(z.string()).optional(),
    /** On a conflict copy, the note that it split from. */
    conflictOf: optionalText,
    /** On a conflict copy that was never shared, the text that it and that note both began with. */
    conflictBase: z.object({ title: z.string(), body: z.string() }).nullish(),
    files: z.array(fileSchema).default([]),
    /** The last tombstone that it came back from. Its text may be older than the deleted one. */
    revivedAfter: z.string().optional(),
    /** From when the note is shared for editing or, in a shared notebook, first typed in. */
    live: liveSchema.optional(),
    place: placeSchema.optional(),
    createdAt: time,
    /** The last edit. Moving or trashing a note leaves it alone. */
    updatedAt: time,
    /** Who made that edit. Read it with `authorOf`, so that a bad one spoils no note. */
    editedBy: z.unknown().optional(),
    deletedAt: optionalTime,
    heldSince,
  }),
  /** Where one user keeps a note or a shared notebook. It outlives those, in case an edit brings one back. */
  filing: versioned.extend({
    notebookId: optionalText,
    tagIds: z.array(z.string()).default([]),
    pinned: flag,
    /** The note is out of this user's lists and counts. Search still finds it. */
    archived: z.boolean().optional(),
    reminderAt: optionalTime,
    /** By the key of a tag group, its place on that group's board. Lower comes first. */
    boardRanks: z.record(z.string(), z.number()).optional(),
    /** The note's `dailyDate` when its owner first shared it. Editors can write that, but not this. */
    sharedDay: z.string().optional(),
    /**
     * The shared notebook that its owner has moved it into; none once it has left, and several after moves
     * made apart. Every member can seal an item as being in there, but none can write this.
     */
    movedInto: z.array(z.string()).optional(),
    /** On someone else's notebook: this user accepted it, whatever the server says. */
    isAccepted: z.boolean().optional(),
    /** On an imported note, its id in the export that it came from. The welcome note has `welcome`. */
    sourceId: z.string().optional(),
  }),
  notebook: versioned.extend({
    title: z.string(),
    /** Not used while it has a place, or once it has been shared: each person's filing then has that. */
    parentId: optionalText,
    place: placeSchema.optional(),
    sourceId: z.string().optional(),
    createdAt: time,
    deletedAt: optionalTime,
    heldSince,
  }),
  tag: versioned.extend({
    title: z.string(),
    group: optionalText,
    /** Its place among the columns of its group's board. */
    position: z.number().optional(),
  }),
  /** A saved search. */
  search: versioned.extend({ title: z.string(), query: z.string() }),
};

export type ItemType = keyof typeof payloadSchemas;
export type Payloads = { [Type in ItemType]: z.infer<(typeof payloadSchemas)[Type]> };
export type Payload = Payloads[ItemType];
export type NotePayload = Payloads['note'];
export type FilingPayload = Payloads['filing'];
export type Place = z.infer<typeof placeSchema>;
export type LiveState = z.infer<typeof liveSchema>;
export type NoteFile = z.infer<typeof fileSchema>;

/** How a note is filed until its user files it. */
export const UNFILED: FilingPayload = payloadSchemas.filing.parse({});

/** Whether an item is in Trash or deleted for good. */
export const isPutAway = (payload?: Payload | null): boolean => !payload || !!payload.deletedAt;

export const placeOf = (payload?: Payload | null): Place | undefined =>
  payload?.place as Place | undefined;

export function withPlace<Type extends Payload>(payload: Type, place: Place | undefined): Type {
  const { place: former, ...rest } = payload;
  return (place ? { ...rest, place } : rest) as Type;
}

export function isItemType(type: string): type is ItemType {
  return Object.keys(payloadSchemas).includes(type);
}
