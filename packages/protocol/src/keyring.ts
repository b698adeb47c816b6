import * as z from 'zod';

const short = z.string().max(200);

/** An account's keys, as the server holds them. docs/security.md says what each field is. */
export const keyringSchema = z.object({
  keyId: z.string().regex(/^[0-9a-f]{32}$/),
  /** Counts the account's keyrings, so that an older one is known for what it is. */
  serial: z.int().min(1),
  /** False once the user has turned encryption off. */
  isOn: z.boolean(),
  algorithm: z.literal('AES-256-GCM'),
  createdAt: short,
  password: z.object({
    kdf: z.literal('PBKDF2-SHA512'),
    rounds: z.int(),
    salt: short,
    wrappedKey: short,
  }),
  recovery: z.object({ wrappedKey: short }),
  publicKeys: z.object({ encryption: short, signing: short }),
  secrets: z.string().max(60_000),
});
export type Keyring = z.infer<typeof keyringSchema>;

/** The cursor proves that the writer has read everything, the present keyring included. */
export const keyringWriteSchema = z.object({ cursor: z.string().max(200), keyring: keyringSchema });
export type KeyringWrite = z.infer<typeof keyringWriteSchema>;

export const keyringResultSchema = z.object({ cursor: z.string().max(200) });
export type KeyringResult = z.infer<typeof keyringResultSchema>;

export const keyringAnswerSchema = z.object({ keyring: keyringSchema.optional() });
export type KeyringAnswer = z.infer<typeof keyringAnswerSchema>;
