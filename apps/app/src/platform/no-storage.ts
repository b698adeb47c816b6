/** The browser gives this page nowhere to keep files, as in a private window. Trying again is no use. */
export class NoStorageError extends Error {
  constructor(cause: unknown) {
    super('The browser gives this page no storage', { cause });
  }
}
