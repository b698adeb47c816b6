/** Scrolled no further than this, the text counts as being at its start. */
export const NEAR_START = 16;

/**
 * Says when the text has scrolled further than the app's heading is high, and when it is back at
 * its start. The gap between the two keeps the heading from coming and going as the text resizes.
 */
export function watchHeading(
  state: () => { scroller: HTMLElement; headingHeight: number | undefined },
  onScrolledAway: (isAway: boolean) => void,
): () => void {
  // Unknown at first: this editor may have replaced one that was scrolled.
  let wasAway: boolean | undefined;
  return () => {
    const { scroller, headingHeight } = state();
    if (headingHeight === undefined) return;
    // Safari reports a pull past the end too.
    const top = Math.min(scroller.scrollTop, scroller.scrollHeight - scroller.clientHeight);
    // Given the heading's room, the text must still be able to stay away from its start.
    const isAway = top > (wasAway ? NEAR_START : headingHeight + 2 * NEAR_START);
    if (isAway !== wasAway) onScrolledAway((wasAway = isAway));
  };
}
