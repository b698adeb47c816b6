import type { OfferShortcuts } from './types';

/** An installed web app takes its shortcuts from the manifest. */
export const offerShortcuts: OfferShortcuts = () => undefined;
