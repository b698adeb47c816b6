import * as z from 'zod';

const proxySchema = z.union(
  [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected addresses, ranges such as 10.0.0.0/8, loopback or uniquelocal',
);

function wholeNumber(min: number, max: number) {
  const expected = `Expected a whole number from ${min} to ${max}`;
  return z.coerce.number(expected).int(expected).min(min, expected).max(max, expected);
}

/** Every variable here has a row in docs/configuration.md. */
export const configSchema = z.object({
  SHN_PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an address such as https://notes.example.org' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  SHN_TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
  SHN_DATABASE_URL: z
    .url({ protocol: /^(mariadb|mysql)$/, error: 'Expected mariadb://user:password@host/database' })
    .regex(/\/\/[^/]+\/[^/?]+(\?|$)/, "Expected the database's name after the host")
    .optional(),
  SHN_REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'Expected redis://host:6379' }).optional(),
  SHN_BACKUP_DIR: z.string().optional(),
  SHN_BACKUP_KEEP: wholeNumber(0, 1000).default(7),
  SHN_NIGHTLY_HOUR: wholeNumber(0, 23).default(2),
  SHN_CHROMIUM: z.string().optional(),
  SHN_PUSH_ALLOW_PRIVATE: z.stringbool('Expected true or false').default(false),
  SHN_LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('warn'),
  SHN_METRICS_TOKEN: z.string().min(16, 'Expected at least 16 characters').optional(),
});

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. A wrong one is named, but not quoted: it may be a secret. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(given);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${String(issue?.path[0])} is not valid. ${issue?.message}`);
}
