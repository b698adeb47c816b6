/**
 * On each of the server's answers, with its version. A proxy or a captive portal can answer with any
 * status and body, so without this an answer is neither a success nor a refusal.
 */
export const SERVER_HEADER = 'shn-version';
