import * as z from 'zod';

export const pushKeySchema = z.object({ publicKey: z.string() });

/** When to wake one device. The server is told nothing about the notes behind these times. */
export const pushPlanSchema = z.object({
  endpoint: z.url({ protocol: /^https?$/ }).max(2000),
  times: z.array(z.iso.datetime()).max(100),
});
export type PushPlan = z.infer<typeof pushPlanSchema>;
