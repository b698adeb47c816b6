/** The web has no second page to start, and `Surface` fetches the editor ahead of need. */
export const WarmUp = (): null => null;
