import * as z from 'zod';

/** Every way that the API refuses a request, with its HTTP status. */
export const ERROR_STATUS = {
  'invalid-request': 400,
  'wrong-credentials': 401,
  'code-required': 401,
  'wrong-code': 401,
  unauthorized: 401,
  'account-disabled': 403,
  forbidden: 403,
  'not-found': 404,
  'app-outdated': 409,
  'server-outdated': 409,
  'cursor-unknown': 409,
  'email-taken': 409,
  'keys-changed': 409,
  'last-operator': 409,
  'offset-mismatch': 409,
  'too-large': 413,
  'rate-limited': 429,
  internal: 500,
  'quota-exceeded': 507,
  'disk-full': 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({ error: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
