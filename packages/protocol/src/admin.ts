import * as z from 'zod';
import { newAccountSchema, newPasswordSchema } from './accounts';
import { accountSchema } from './security';

export const accountListSchema = z.array(accountSchema);

export const accountCreationSchema = newAccountSchema.extend({ isAdmin: z.boolean().optional() });
export type AccountCreation = z.infer<typeof accountCreationSchema>;

export const accountChangeSchema = z
  .object({
    isAdmin: z.boolean(),
    isDisabled: z.boolean(),
    quotaBytes: z.int().min(1).nullable(),
    password: newPasswordSchema,
    /** Only its owner can turn two-step sign-in on. */
    hasTotp: z.literal(false),
  })
  .partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

const BYTES_IN = { mb: 2 ** 20, gb: 2 ** 30, tb: 2 ** 40 };

/** A quota as a person types it, in bytes. `none`, or nothing, is no limit. */
export const quotaTextSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    /^(none|(?=.*[1-9])\d{1,6}(\.\d{1,3})? ?[mgt]b)?$/,
    'Expected a size such as 500MB, or none',
  )
  .transform((text) => {
    if (text === '' || text === 'none') return null;
    return Math.round(parseFloat(text) * BYTES_IN[text.slice(-2) as keyof typeof BYTES_IN]);
  })
  .pipe(z.int('That is more than can be counted').nullable());

export const DAILY_JOBS = ['purge-trash', 'purge-files', 'backup'] as const;
export type DailyJob = (typeof DAILY_JOBS)[number];

export type JobKind =
  DailyJob | 'scrub-backups' | 'scrub-database' | 'push' | 'render-page' | 'render-pdf';

export const dailyJobSchema = z.object({ kind: z.enum(DAILY_JOBS) });

/** One kind of job, summed up. */
const jobStatusSchema = z.object({
  kind: z.string(),
  isRunning: z.boolean(),
  nextRunAt: z.string().nullable(),
  lastDoneAt: z.string().nullable(),
  /** The latest, newest first. */
  failures: z.array(
    z.object({ at: z.string(), error: z.string(), attempts: z.int(), willRetry: z.boolean() }),
  ),
});
export type JobStatus = z.infer<typeof jobStatusSchema>;

const backupSchema = z.object({ name: z.string(), bytes: z.int(), madeAt: z.string() });
export type Backup = z.infer<typeof backupSchema>;

export const upkeepSchema = z.object({
  jobs: z.array(jobStatusSchema),
  /** Null while nightly backups are off. */
  backups: z.object({ folder: z.string(), keep: z.int(), files: z.array(backupSchema) }).nullable(),
});
export type Upkeep = z.infer<typeof upkeepSchema>;
