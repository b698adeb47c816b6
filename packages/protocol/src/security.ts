import * as z from 'zod';
import { newPasswordSchema, secondStepSchema, signInSchema } from './accounts';

const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  signedInAt: z.string(),
  /** To within a few minutes. */
  lastSeenAt: z.string(),
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof deviceSchema>;

/** What the server knows of an account. None of it is content. */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().optional(),
  isAdmin: z.boolean(),
  isDisabled: z.boolean(),
  hasTotp: z.boolean(),
  recoveryCodesLeft: z.int(),
  usedBytes: z.int(),
  quotaBytes: z.int().nullable(),
  devices: z.array(deviceSchema),
});
export type AccountSummary = z.infer<typeof accountSchema>;

/** A device that was left signed in is not enough to take an account over. */
export const confirmationSchema = signInSchema.pick({ password: true });

export const passwordChangeSchema = confirmationSchema.extend({ newPassword: newPasswordSchema });

export const totpOfferSchema = z.object({ secret: z.string(), uri: z.string() });
export type TotpOffer = z.infer<typeof totpOfferSchema>;

export const totpSetupSchema = confirmationSchema.extend({
  secret: z.string().regex(/^[A-Z2-7]{32}$/),
  otp: secondStepSchema,
});
export type TotpSetup = z.infer<typeof totpSetupSchema>;

export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });
