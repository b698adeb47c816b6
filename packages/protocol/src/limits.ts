const MB = 1024 * 1024;

export const LIMITS = {
  /** Characters in a note's or notebook's title, or a tag's name. */
  titleLength: 255,
  attachmentBytes: 200 * MB,
  /** Leaves room for what encryption adds to the largest attachment. */
  sealedFileBytes: 201 * MB,
  /** One item's content, as UTF-8. A larger note stays on its device. */
  itemBytes: 12 * MB,
  /** Room for the largest item in base64, so that whatever synced in the clear can be sealed. */
  cipherTextBytes: 17 * MB,
  requestBytes: 18 * MB,
  linksPerNote: 20,
  membersPerNote: 100,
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
  trashDays: 30,
} as const;
