// Which notes a wide window has open. The address always names the one in the active tab.
import { produce } from 'immer';
import * as z from 'zod';

const MOST_VISITED = 50;

const tabSchema = z.object({
  /** Note ids, oldest first. Back and Forward move `at` along them. */
  visited: z.array(z.string()).min(1),
  at: z.int(),
});
const sideSchema = z.object({ tabs: z.array(tabSchema).min(1), shown: z.int() });
/** One side, or two beside each other. None until a note has been opened. */
export const tabsSchema = z.object({ sides: z.array(sideSchema).max(2), active: z.int() });

export type Tab = z.infer<typeof tabSchema>;
export type Side = z.infer<typeof sideSchema>;
export type Tabs = z.infer<typeof tabsSchema>;

export const NO_TABS: Tabs = { sides: [], active: 0 };

export const noteOf = (tab: Tab | undefined): string | undefined => tab?.visited[tab.at];
export const shownOn = (side: Side | undefined): Tab | undefined => side?.tabs[side.shown];
export const activeTab = ({ sides, active }: Tabs): Tab | undefined => shownOn(sides[active]);
export const openNotes = ({ sides }: Tabs): string[] =>
  sides.flatMap(({ tabs }) => tabs.flatMap((tab) => noteOf(tab) ?? []));
export const hasSeveral = (tabs: Tabs): boolean => openNotes(tabs).length > 1;
export const isAmongSeveral = (tabs: Tabs, id: string): boolean =>
  hasSeveral(tabs) && openNotes(tabs).includes(id);

const tabFor = (id: string): Tab => ({ visited: [id], at: 0 });

function locate({ sides }: Tabs, id: string): [side: number, tab: number] | undefined {
  for (const [index, { tabs }] of sides.entries()) {
    const tab = tabs.findIndex((it) => noteOf(it) === id);
    if (tab >= 0) return [index, tab];
  }
  return undefined;
}

/** A note is in one tab at most, so that it has one editor. If it is in one, that becomes the active tab. */
function unlessOpen(tabs: Tabs, id: string, open: (draft: Tabs, side: Side) => void): Tabs {
  const found = locate(tabs, id);
  return produce(tabs, (draft) => {
    const side = draft.sides[found?.[0] ?? draft.active];
    if (!side) draft.sides = [{ tabs: [tabFor(id)], shown: 0 }];
    else if (found) [draft.active, side.shown] = found;
    else open(draft, side);
  });
}

function addTab(side: Side, id: string): void {
  side.tabs.splice(++side.shown, 0, tabFor(id));
}

/** Shows a note in the active tab. */
export function visit(tabs: Tabs, id: string): Tabs {
  return unlessOpen(tabs, id, (_draft, side) => {
    const tab = shownOn(side) as Tab;
    tab.visited = [...tab.visited.slice(0, tab.at + 1), id].slice(-MOST_VISITED);
    tab.at = tab.visited.length - 1;
  });
}

export function openInNewTab(tabs: Tabs, id: string): Tabs {
  return unlessOpen(tabs, id, (_draft, side) => addTab(side, id));
}

/** Shows a note on the side that is not active. One that has a tab on the active side moves over. */
export function openBeside(tabs: Tabs, id: string): Tabs {
  const [side] = locate(tabs, id) ?? [];
  const isMoving = side === tabs.active && (tabs.sides[side]?.tabs.length ?? 0) > 1;
  return unlessOpen(isMoving ? close(tabs, id) : tabs, id, (draft) => {
    draft.active = 1 - draft.active;
    const other = draft.sides[draft.active];
    if (other) addTab(other, id);
    else draft.sides.push({ tabs: [tabFor(id)], shown: 0 });
  });
}

/** Closes the note's tab, and its side with the last of those. */
export function close(tabs: Tabs, id: string): Tabs {
  const [sideIndex = -1, index = 0] = locate(tabs, id) ?? [];
  return produce(tabs, (draft) => {
    const side = draft.sides[sideIndex];
    if (!side) return;
    side.tabs.splice(index, 1);
    if (index < side.shown || side.shown === side.tabs.length) side.shown--;
    if (side.tabs.length > 0) return;
    draft.sides.splice(sideIndex, 1);
    draft.active = 0;
  });
}

/** Where Back or Forward leads in a tab, passing over notes that are open in other tabs. */
export function stepIn(tabs: Tabs, tab: Tab, step: -1 | 1): number | undefined {
  for (let at = tab.at + step; at in tab.visited; at += step)
    if (!locate(tabs, tab.visited[at] as string)) return at;
  return undefined;
}

export function walk(tabs: Tabs, step: -1 | 1): Tabs {
  return produce(tabs, (draft) => {
    const tab = activeTab(draft);
    if (tab) tab.at = stepIn(tabs, tab, step) ?? tab.at;
  });
}

/** Takes a note that no longer exists out of every tab's past. */
export function forget(tabs: Tabs, id: string): Tabs {
  return produce(close(tabs, id), (draft) => {
    for (const tab of draft.sides.flatMap((side) => side.tabs)) {
      tab.at -= tab.visited.slice(0, tab.at).filter((it) => it === id).length;
      tab.visited = tab.visited.filter((it) => it !== id);
    }
  });
}

/** Activates the next or the previous tab, across both sides. */
export function cycle(tabs: Tabs, step: -1 | 1): Tabs {
  const ids = openNotes(tabs);
  const next = ids.at((ids.indexOf(noteOf(activeTab(tabs)) ?? '') + step) % ids.length);
  return next ? visit(tabs, next) : tabs;
}
