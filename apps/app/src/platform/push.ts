import type { WebPush } from './types';

/** A phone shows its reminders by itself, and asks no push service. */
export const webPush = null as WebPush | null;
