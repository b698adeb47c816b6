import { CoreError } from '../../model';

// Node, Android and iOS give only a message, each in its own words; iOS's is translated, so only its
// English is known. A browser tells a page nothing.
const UNKNOWN_HOST = /getaddrinfo|unable to resolve host|hostname could not be found/i;
const UNTRUSTED = /\bcertificat(e|ion)\b|\bnot verified\b|chain validation/i;

/** Says why a request got no answer at all, as far as the platform lets on. */
export function explainNoAnswer(cause: unknown): CoreError {
  const detail = rootMessage(cause) ?? '';
  if (UNKNOWN_HOST.test(detail)) return new CoreError('unknown-host', { cause, detail });
  const code = UNTRUSTED.test(detail) ? 'untrusted-certificate' : 'unreachable';
  return new CoreError(code, { cause, detail });
}

function rootMessage(error: unknown): string | undefined {
  return error instanceof Error ? (rootMessage(error.cause) ?? error.message) : undefined;
}
