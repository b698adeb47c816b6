import * as z from 'zod';
import { LIMITS } from './limits';
import { personSchema } from './shares';

/**
 * What someone likes to be called, which proves nothing. It cannot pass for an address, break a line,
 * or turn the text after it around.
 */
export const displayNameSchema = z
  .string()
  .trim()
  .max(LIMITS.displayNameLength)
  .refine(
    (name) => !/[@＠﹫\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u.test(name),
    'A name is one line, without an @',
  );

/** An empty name removes it. */
export const nameChangeSchema = z.object({ name: displayNameSchema });

/** A roster holds a `Person`, and never the name. */
export const foundPersonSchema = personSchema.extend({ name: z.string().optional() });
export type FoundPerson = z.infer<typeof foundPersonSchema>;

export const namedPersonSchema = foundPersonSchema.pick({ email: true, name: true }).extend({
  /** The reader has not accepted this person. */
  isStranger: z.boolean().optional(),
});
export type NamedPerson = z.infer<typeof namedPersonSchema>;
