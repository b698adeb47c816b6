import type { Keeping } from './types';

/** Firefox puts the question to the user. The others decide by themselves, afresh at each request. */
const ASKS_THE_USER = navigator.userAgent.includes('Firefox/');

export const keeping: Keeping = ASKS_THE_USER
  ? { isAssured: () => navigator.storage.persisted(), ask: () => navigator.storage.persist() }
  : { isAssured: () => navigator.storage.persist() };
