import { setItems } from 'expo-quick-actions';
import { log } from './log';
import type { OfferShortcuts } from './types';

/** Only iOS has icons of its own for these. */
const ICONS = { note: 'compose', todo: 'task', today: 'date' };

/** `plugins/entry-points.js` turns the one that is chosen into a link. */
export const offerShortcuts: OfferShortcuts = (titles) => {
  const kinds = Object.keys(titles) as (keyof typeof titles)[];
  // A launcher may have no room for them.
  setItems(kinds.map((id) => ({ id, title: titles[id], icon: ICONS[id] }))).catch(
    log.failed('offering shortcuts'),
  );
};
