import type { ArrowKeys } from './arrow-keys-types';

/** React Native reports no keys. */
export const arrowKeys: ArrowKeys = { within: {}, stop: () => ({}) };
