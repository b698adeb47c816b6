/** Where the app is served from. Every screen's address is one word below it. */
export const APP_URL = new URL('.', location.href);

/** Keeps apart the notes of two installations under one host name. */
export const STORAGE_NAME = `shn${APP_URL.pathname.replaceAll('/', '_')}`;
