import { addListener, initial, setItems } from 'expo-quick-actions';
import type { OfferShortcuts } from './types';

/** Only iOS has icons of its own for these. */
const ICONS = { note: 'compose', todo: 'task', today: 'date' };

/** The module goes on naming the shortcut that launched the app. */
let launchedBy = initial;

export const offerShortcuts: OfferShortcuts = (titles, onChoose) => {
  const kinds = Object.keys(titles) as (keyof typeof titles)[];
  // A launcher may have no room for them.
  setItems(kinds.map((id) => ({ id, title: titles[id], icon: ICONS[id] }))).catch(() => undefined);
  if (launchedBy) onChoose(launchedBy.id);
  launchedBy = undefined;
  const subscription = addListener(({ id }) => onChoose(id));
  return () => subscription.remove();
};
