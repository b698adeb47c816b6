/**
 * On each of the server's answers, with its version. A proxy or a captive portal can answer with any
 * status and body, so without this an answer is neither a success nor a refusal.
 */
export const SERVER_HEADER = 'shn-version';

/**
 * Raised when an app and a server of different releases would misread each other. The apps send it in
 * `PROTOCOL_HEADER`, and the server answers with its own. 1.4.0 spoke the first, and named none.
 */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = 'shn-protocol';

/** Which side must be updated, or null if they match. */
export function findOutdated(
  app: number,
  server: number,
): 'app-outdated' | 'server-outdated' | null {
  if (app === server) return null;
  return app > server ? 'server-outdated' : 'app-outdated';
}
