import type { Keyboard } from './types';

/** React Native reports no key combinations. The editor's own still work in its web view. */
export const keyboard: Keyboard = { spell: null, listen: () => () => undefined };
