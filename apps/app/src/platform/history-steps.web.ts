// A browser says that its history has moved, but not how far, nor who moved it. The Navigation API
// would, but some browsers lack it and Firefox takes its own Back button for a script. So each entry
// is numbered as it is written, and the page's own moves are noted as they are asked for.

interface Mark {
  /** From 0, for the entry by which the app was entered. */
  position: number;
  /** It repeats the entry before it. */
  isDouble?: boolean;
}

export interface Entry extends Mark {
  address: string;
}

export interface Step {
  from: Entry;
  to: Entry;
  isByUser: boolean;
}

const [push, replace, go] = [
  history.pushState.bind(history),
  history.replaceState.bind(history),
  history.go.bind(history),
];

const storedMark = () => (history.state as { mark?: Mark } | null)?.mark;
let current: Entry;
/** Where the page has last asked to go. */
let awaited: number | undefined;

function write(method: typeof push, mark: Mark, state: unknown, url?: string | URL | null): void {
  const { position, isDouble } = mark;
  method({ ...(state as object | null), mark: { position, isDouble } }, '', url);
  current = { position, isDouble, address: location.href };
}

write(replace, storedMark() ?? { position: 0 }, history.state);

history.pushState = (state, _title, url) =>
  write(push, { position: current.position + 1 }, state, url);
history.replaceState = (state, _title, url) => write(replace, current, state, url);
history.go = (delta = 0) => {
  awaited = current.position + delta;
  go(delta);
};

/** Repeats the app's first entry, so that Back has a step to take within the page. */
export function ensureStepBack(): void {
  if (current.position === 0) write(push, { position: 1, isDouble: true }, history.state);
}

/** Hears of each step before the router, which never does if `hides` returns true. For one caller. */
export function watchSteps(hides: (step: Step) => boolean): void {
  const onStep = (event: PopStateEvent) => {
    const from = current;
    const mark = storedMark();
    if (mark) current = { ...mark, address: location.href };
    // The browser made this entry itself, for a change of the address after its `#`.
    else write(replace, { position: from.position + 1 }, history.state);
    const isByUser = current.position !== awaited;
    awaited = undefined;
    if (hides({ from, to: current, isByUser })) event.stopImmediatePropagation();
  };
  addEventListener('popstate', onStep, { capture: true });
}
