// A page cannot reliably refuse the browser's Back. So it lets the step happen out of the router's
// sight, takes it forward again, and closes what was open.
import type { InterceptBack } from './types';

const closers: (() => void)[] = [];
/** What to do on the next steps through history, in place of showing them to the router. */
const hiddenSteps: (() => void)[] = [];
/** The app's first entry, once it has been doubled so that there is a step to take back. */
let spareKey: string | undefined;

// Only this tells the user's steps from the router's. Without it, Back simply leaves the screen.
const entries = (window as { navigation?: Navigation }).navigation;

entries?.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
  const steps = (entries.currentEntry?.index ?? 0) - destination.index;
  if (navigationType !== 'traverse' || !userInitiated || !destination.sameDocument || steps <= 0)
    return;
  if (closers.length > 0)
    hiddenSteps.push(
      () => history.go(steps),
      () => closers.at(-1)?.(),
    );
  else if (destination.key === spareKey && steps === 1) hiddenSteps.push(passOver(location.href));
});

/** The spare is no screen of its own. If nothing lies before it, the app stays where it was. */
const passOver = (address: string) => () => {
  history.replaceState(history.state, '', address);
  history.back();
};

addEventListener(
  'popstate',
  (event) => {
    const step = hiddenSteps.shift();
    if (step) event.stopImmediatePropagation();
    step?.();
  },
  { capture: true },
);

export const interceptBack: InterceptBack = (close) => {
  const current = entries?.currentEntry;
  if (current && !entries.entries()[current.index - 1]?.sameDocument) {
    spareKey = current.key;
    history.pushState(history.state, '');
  }
  closers.push(close);
  return () => void closers.splice(closers.indexOf(close), 1);
};
