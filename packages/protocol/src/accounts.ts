import * as z from 'zod';
import { LIMITS } from './limits';

export const pingSchema = z.object({ status: z.literal('ok'), version: z.string() });
export type Ping = z.infer<typeof pingSchema>;

/** Looser than the RFC on purpose: `me@nas` is a fine account name on a home server. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@]+@[^\s@]+$/, 'Expected an email address');

const { min, max } = LIMITS.passwordLength;
export const newPasswordSchema = z
  .string()
  .min(min, `A password needs at least ${min} characters`)
  .max(max);

/** A code from an authenticator app, or a recovery code. */
export const secondStepSchema = z.string().max(40);

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(max),
  otp: secondStepSchema.optional(),
  deviceName: z.string().max(100).optional(),
  /** The session ends after an hour. */
  isTemporary: z.boolean().optional(),
});
export type SignIn = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const newAccountSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type NewAccount = z.infer<typeof newAccountSchema>;

/** Creates the operator's account with the code from the link that a new server prints. */
export const setupSchema = newAccountSchema.extend({ code: z.string().max(100) });
export type Setup = z.infer<typeof setupSchema>;
