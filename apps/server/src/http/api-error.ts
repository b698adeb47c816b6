import type { ErrorCode } from '@shn/protocol';

/** A refusal that the caller may read: its message is sent as it is. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function keysChanged(): ApiError {
  return new ApiError('keys-changed', "This write does not match the account's encryption");
}
