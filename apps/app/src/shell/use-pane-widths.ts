import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../theme/theme';
import { size } from '../theme/tokens';
import { useLayout } from '../workspace/hooks';
import { hasSeveral } from '../workspace/tabs';

interface PaneWidths {
  /** Notes in tabs take the place of the router's screen. */
  showsTabs: boolean;
  /** These are 0 for a pane that is not beside the others. */
  sidebarWidth: number;
  listWidth: number;
}

/** What a wide window shows at this address. Panes hide only beside a note, whose bar brings them back. */
export function usePaneWidths(pathname: string): PaneWidths {
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const showsTabs = useLayout(
    ({ tabs }) =>
      isWide &&
      (pathname === '/note' ? tabs.sides.length > 0 : pathname === '/' && hasSeveral(tabs)),
  );
  const notesWidth = useLayout(({ tabs }) => Math.max(1, tabs.sides.length) * size.narrowestNote);
  const widthOf = (chosen: number, isShown: boolean, isTextOnly: boolean) =>
    isWide && (!showsTabs || (isShown && !isTextOnly)) ? chosen : 0;
  const sidebar = useLayout((it) => widthOf(it.sidebarWidth, it.showsSidebar, it.isTextOnly));
  const list = useLayout((it) => widthOf(it.listWidth, it.showsList, it.isTextOnly));

  // A window that is too narrow takes the room from both panes, and then leaves them out.
  const room = width - (showsTabs ? notesWidth : size.narrowestNote);
  const fitting = Math.floor(room / size.narrowestPane);
  const keptList = fitting > 0 ? list : 0;
  const keptSidebar = fitting > (keptList ? 1 : 0) ? sidebar : 0;
  const scale = Math.min(1, room / Math.max(1, keptSidebar + keptList));
  return {
    showsTabs,
    sidebarWidth: Math.round(keptSidebar * scale),
    listWidth: Math.round(keptList * scale),
  };
}
