import { goBack, listOf, showList, useShowNote, type Place } from '../navigation/places';
import { useWorkspace } from './hooks';
import * as tabs from './tabs';
import { useDiscardBlank } from './use-discard-blank';

export interface TabActions {
  activate(id: string): void;
  /** The same, and typing goes on there. */
  switchTo(id: string): void;
  openInNewTab(id: string): void;
  openBeside(id: string): void;
  close(id: string): void;
  /** For a note that has gone elsewhere, such as to Trash. */
  leave(id: string): void;
  walk(step: -1 | 1): void;
  cycle(step: -1 | 1): void;
}

const RESUMED: Place = { resumed: '1' };

/** Each changes the tabs, and has the address follow. `place` is where the user is now. */
export function useTabActions(place: Place): TabActions {
  const workspace = useWorkspace();
  const showNote = useShowNote();
  const discardBlank = useDiscardBlank();
  const current = () => workspace.layout.get().tabs;

  function change(next: tabs.Tabs, extras?: Place) {
    workspace.update({ tabs: next });
    const id = tabs.noteOf(tabs.activeTab(next));
    if (!id) showList(place);
    else if (id !== workspace.layout.get().place.id) showNote({ ...listOf(place), ...extras, id });
  }
  /** A single tab is out of sight while the address names no note, and gives way to the next. */
  const opening = (open: typeof tabs.visit) => (id: string) => {
    const { place: shown } = workspace.layout.get();
    change((shown.id || tabs.hasSeveral(current()) ? open : tabs.visit)(current(), id));
  };
  function close(id: string) {
    change(tabs.close(current(), id));
    discardBlank(id);
  }

  return {
    activate: (id) => change(tabs.visit(current(), id)),
    switchTo: (id) => change(tabs.visit(current(), id), RESUMED),
    openInNewTab: opening(tabs.openInNewTab),
    openBeside: opening(tabs.openBeside),
    close,
    leave: (id) => (tabs.hasSeveral(current()) ? close(id) : goBack(place)),
    walk: (step) => change(tabs.walk(current(), step), RESUMED),
    cycle: (step) => change(tabs.cycle(current(), step), RESUMED),
  };
}
