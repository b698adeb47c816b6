const MB = 1024 * 1024;

export const LIMITS = {
  /** Characters in a note's or notebook's title, or a tag's name. */
  titleLength: 255,
  displayNameLength: 60,
  attachmentBytes: 200 * MB,
  /** Leaves room for what encryption adds to the largest attachment. */
  sealedFileBytes: 201 * MB,
  /** One item's content, as UTF-8. A larger note stays on its device. */
  itemBytes: 12 * MB,
  /** Room for the largest item in base64, so that whatever synced in the clear can be sealed. */
  cipherTextBytes: 17 * MB,
  requestBytes: 18 * MB,
  /** Sealed content is padded to keep within this ratio, so limits on what is sent also bound what it unpacks to. */
  compression: 8,
  /** More than the largest item has, if every chunk is of the smallest size. */
  chunksPerItem: 32_768,
  notebookDepth: 100,
  /** A search ignores what follows. SQLite limits the depth of an expression. */
  query: { characters: 2000, terms: 64 },
  /** `occurrences` are counted from the start of a series to its due time. */
  recurrence: { characters: 500, timesPerDay: 288, occurrences: 200_000 },
  linksPerNote: 20,
  membersPerNote: 100,
  /** How many of a space's former keys its roster carries. */
  formerKeys: 1000,
  /** What arrives unasked from a person whom the recipient has not accepted. The rest waits. */
  fromStranger: { notes: 50, bytes: 20 * MB },
  filesPerNote: 10_000,
  /** Items in one pushed batch or one delta page. */
  batchItems: 1000,
  /** A batch or page stops growing at this size, but always holds at least one item. */
  batchBytes: 2 * MB,
  /** A reader may ask for delta pages of up to this many times those sizes. */
  pageScale: 4,
  /** Writers that an item's lineage remembers. */
  lineageLength: 32,
  passwordLength: { min: 8, max: 1024 },
  /** Wrong passwords that are answered in one period. */
  guesses: { perAccount: 10, perAddress: 50, minutes: 5 },
  trashDays: 30,
  /** Of a note's history on the server. `batchBytes` passes a proxy's usual limit. */
  history: { versionsPerNote: 5000, batchVersions: 200, batchBytes: MB / 2 },
} as const;
