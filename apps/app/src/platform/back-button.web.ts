// A page cannot reliably refuse the browser's Back. So it lets the step happen out of the router's
// sight, takes it forward again, and closes what was open.
import { ensureStepBack, watchSteps } from './history-steps.web';
import type { InterceptBack } from './types';

const closers: (() => void)[] = [];
/** The position that Back has left, until the page is there again. */
let returningTo: number | undefined;

watchSteps(({ from, to, isByUser }) => {
  const wanted = returningTo;
  returningTo = undefined;
  if (to.position === wanted) {
    closers.at(-1)?.();
    return true;
  }
  const steps = from.position - to.position;
  if (!isByUser || steps <= 0) return false;
  if (closers.length > 0) {
    returningTo = wanted ?? from.position;
    history.go(returningTo - to.position);
    return true;
  }
  if (!from.isDouble) return false;
  // The first entry is no screen of its own. If nothing lies before it, the app stays where it was.
  history.replaceState(history.state, '', from.address);
  history.back();
  return true;
});

export const interceptBack: InterceptBack = (close) => {
  ensureStepBack();
  closers.push(close);
  return () => void closers.splice(closers.indexOf(close), 1);
};
